import { DashboardScreen } from "@/components/dashboard/dashboard-screen";
import { unitRoute } from "@/components/unit/unit-route";

export default unitRoute(DashboardScreen);
