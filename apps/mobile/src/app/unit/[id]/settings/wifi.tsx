import { ChangeWifiScreen } from "@/components/unit-settings/change-wifi-screen";
import { unitRoute } from "@/components/unit/unit-route";

export default unitRoute(ChangeWifiScreen);
