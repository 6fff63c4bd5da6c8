import type { TrackedPhone } from "../records/tracked-phone";
import type { TrackedUnit } from "../records/tracked-unit";
import { PINS } from "../run-context";

/** A PIN counts only as a whole word, since an id or a hash can hold any digits. */
const ANY_PIN = new RegExp(`\\b(${PINS.join("|")})\\b`);

/** For all that a phone stores or logs. */
export function checkNoSecret(phone: TrackedPhone, units: TrackedUnit[], text: string): void {
  const secrets = units.flatMap(({ tokens, device }) => [
    ...tokens,
    ...device.wifi.accessPoints.map(({ password }) => password).filter(Boolean),
  ]);
  if (ANY_PIN.test(text) || secrets.some((secret) => text.includes(secret))) {
    phone.run.report("secret", `${phone.name} kept a secret in ${text.slice(0, 60)}`);
  }
}
