import { UnitSettingsScreen } from "@/components/unit-settings/unit-settings-screen";
import { unitRoute } from "@/components/unit/unit-route";

export default unitRoute(UnitSettingsScreen);
