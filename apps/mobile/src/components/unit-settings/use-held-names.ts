import { useUnit } from "@/state/units";

/** The names of the channels that this phone holds on or off. */
export function useHeldNames(id: string): string[] {
  const channels = useUnit(id, (unit) => unit.channels);
  return channels.flatMap(({ hold }) => (hold ? [hold.normal.name] : []));
}
