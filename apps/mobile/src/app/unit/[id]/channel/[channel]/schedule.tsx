import { ScheduleScreen } from "@/components/schedule/schedule-screen";
import { channelRoute } from "@/components/unit/unit-route";

export default channelRoute(ScheduleScreen);
