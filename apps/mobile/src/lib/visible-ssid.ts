/** Shows the spaces that would hide the difference between two names: outer ones, and runs. */
export function visibleSsid(ssid: string): string {
  return ssid.replace(/^\s+|\s+$|\s{2,}/g, (spaces) => "␣".repeat(spaces.length));
}
