import type { PhoneNetwork } from "@relay-control/unit-client";
import type { Cancel, Clock } from "@relay-control/unit-protocol";

import { defaultsToLan, onLanChange } from "./net-info";
import { withFallback } from "./with-fallback";

const BIND_MS = 500;

/**
 * Android sends everything over cellular while its Wi-Fi has no internet, unless the process is
 * bound to that Wi-Fi. A binding is never undone: once its network is gone, requests just fail.
 */
export class WifiBinding implements PhoneNetwork {
  private isBound = false;
  /** Whether the open request bound in time. Android holds it for as long as there is no Wi-Fi. */
  private request: Promise<boolean> | null = null;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly clock: Clock,
    private readonly bindToWifi: () => Promise<void>,
  ) {
    onLanChange(() => {
      this.isBound = false;
      this.announce();
    });
  }

  async ensureWifi(): Promise<boolean> {
    if (this.isBound) return true;
    // A request can't be withdrawn, and Android allows an app a hundred, so there is only ever one.
    this.request ??= this.bind();
    return (await this.request) || withFallback(this.clock, BIND_MS, defaultsToLan(), false);
  }

  reportFailure(): void {
    this.isBound = false;
  }

  onChange(listener: () => void): Cancel {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private bind(): Promise<boolean> {
    const bound = this.bindToWifi()
      .then(() => (this.isBound = true))
      .finally(() => (this.request = null));
    const boundInTime = withFallback(this.clock, BIND_MS, bound, false);
    // A late binding is the only sign that the phone has joined Wi-Fi without internet.
    Promise.all([boundInTime, bound]).then(
      ([wasInTime]) => wasInTime || this.announce(),
      () => {},
    );
    return boundInTime;
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }
}
