import { channelRoute } from "@/components/channel/channel-route";
import { ScheduleScreen } from "@/components/schedule/schedule-screen";

export default channelRoute(ScheduleScreen);
