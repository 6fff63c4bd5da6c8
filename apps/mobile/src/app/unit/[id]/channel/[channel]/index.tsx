import { channelRoute } from "@/components/channel/channel-route";
import { ChannelScreen } from "@/components/channel/channel-screen";

export default channelRoute(ChannelScreen);
