import { ChannelScreen } from "@/components/channel/channel-screen";
import { channelRoute } from "@/components/unit/unit-route";

export default channelRoute(ChannelScreen);
