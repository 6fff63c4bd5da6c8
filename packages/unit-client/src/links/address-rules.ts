import * as z from "zod/mini";

const ipv4Schema = z.ipv4();

/** Only private and link-local IPv4 literals: a name or any other address could leave the LAN. */
export function isLocalAddress(ip: string, allowLoopback: boolean): boolean {
  if (!ipv4Schema.safeParse(ip).success) return false;
  const [first, second = 0] = ip.split(".").map(Number);
  return (
    first === 10 ||
    (first === 172 && second >= 16 && second <= 31) ||
    (first === 192 && second === 168) ||
    (first === 169 && second === 254) ||
    (first === 127 && allowLoopback)
  );
}
