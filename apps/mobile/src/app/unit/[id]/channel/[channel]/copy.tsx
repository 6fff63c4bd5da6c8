import { channelRoute } from "@/components/channel/channel-route";
import { CopyFromScreen } from "@/components/channel/copy-from-screen";

export default channelRoute(CopyFromScreen);
