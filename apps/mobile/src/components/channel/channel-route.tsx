import { useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";

import { CHANNEL_INDEXES } from "@relay-control/unit-protocol";

import { ErrorScreen } from "@/components/shell/error-screen";
import { useUnitId } from "@/components/unit/unit-layout";
import type { ChannelRef } from "@/state/channel-edits";

/** Gives a screen the channel that its route names, if there is such a channel. */
export function channelRoute(Screen: ComponentType<ChannelRef>): ComponentType {
  return function ChannelRoute(): ReactNode {
    const id = useUnitId();
    const channel = Number(useLocalSearchParams<{ channel: string }>().channel);
    if (!CHANNEL_INDEXES.includes(channel)) return <ErrorScreen variant="notFound" />;
    return <Screen key={channel} id={id} channel={channel} />;
  };
}
