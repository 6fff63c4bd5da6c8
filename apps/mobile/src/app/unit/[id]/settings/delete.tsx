import { DeleteScreen } from "@/components/unit-settings/delete-screen";
import { unitRoute } from "@/components/unit/unit-route";

export default unitRoute(DeleteScreen);
