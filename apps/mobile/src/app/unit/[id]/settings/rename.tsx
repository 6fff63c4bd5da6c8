import { RenameScreen } from "@/components/unit-settings/rename-screen";
import { unitRoute } from "@/components/unit/unit-route";

export default unitRoute(RenameScreen);
