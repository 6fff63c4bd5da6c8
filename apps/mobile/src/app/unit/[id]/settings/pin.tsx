import { ChangePinScreen } from "@/components/unit-settings/change-pin-screen";
import { unitRoute } from "@/components/unit/unit-route";

export default unitRoute(ChangePinScreen);
