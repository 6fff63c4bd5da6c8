import { useLocalSearchParams } from "expo-router";
import { useEffect, type ComponentType, type ReactNode } from "react";

import { CHANNEL_NUMBERS } from "@relay-control/unit-protocol";

import { DeadEnd } from "@/components/shell/dead-ends";
import type { ChannelRef } from "@/state/channel-edits";
import { useUnitIds, watchOpenUnit } from "@/state/units";

export type UnitScreenProps = { id: string };

/** Finds the unit that the route names, and keeps it live for as long as the screen is there. */
export function unitRoute(Screen: ComponentType<UnitScreenProps>): ComponentType {
  return function UnitRoute(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const exists = useUnitIds().includes(id);
    useEffect(() => watchOpenUnit(id), [id]);
    return exists ? <Screen key={id} id={id} /> : <DeadEnd kind="noUnit" />;
  };
}

export function channelRoute(Screen: ComponentType<ChannelRef>): ComponentType {
  return unitRoute(function ChannelRoute({ id }: UnitScreenProps): ReactNode {
    const channel = Number(useLocalSearchParams<{ channel: string }>().channel);
    if (!CHANNEL_NUMBERS.includes(channel)) return <DeadEnd kind="notFound" />;
    return <Screen key={channel} id={id} channel={channel} />;
  });
}
