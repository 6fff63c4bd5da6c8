import type { Cancel } from "@relay-control/unit-protocol";

export type LanControls = { router?: boolean; phoneWifi?: boolean };

/** The site's router, and whether the phone is on it. */
export class Lan {
  private router = true;
  private phoneWifi = true;
  private readonly listeners = new Set<(isPhoneOnWifi: boolean) => void>();

  get isRouterUp(): boolean {
    return this.router;
  }

  /** A dead router takes the phone off Wi-Fi too. */
  get isPhoneOnWifi(): boolean {
    return this.router && this.phoneWifi;
  }

  set({ router = this.router, phoneWifi = this.phoneWifi }: LanControls): void {
    const before = this.isPhoneOnWifi;
    this.router = router;
    this.phoneWifi = phoneWifi;
    if (this.isPhoneOnWifi === before) return;
    for (const listener of this.listeners) listener(this.isPhoneOnWifi);
  }

  /** Hears the phone join or leave Wi-Fi. */
  subscribe(listener: (isPhoneOnWifi: boolean) => void): Cancel {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }
}
