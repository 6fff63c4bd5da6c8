import { MINUTE_MS } from "@relay-control/unit-protocol";

import { limitInBackground } from "../async/background-limit";
import type { CancelScope } from "../async/cancel-scope";
import { Store } from "../async/store";
import type { Foreground } from "../platform";
import type { Credentials } from "./networks";

const BACKGROUND_LIMIT_MS = 5 * MINUTE_MS;

/** What the user gave one unit. */
export type UnitSecrets = {
  pin: string | null;
  /** The user created that PIN in this run, and did not just find it on a unit. */
  isPinChosen: boolean;
  /** Null if the unit kept one that it was on. */
  network: Credentials | "bluetoothOnly" | null;
};

/** What can be given to the next unit too, less the secrets. */
export type RepeatOffer = {
  unitName: string;
  network: { ssid: string } | "bluetoothOnly" | null;
};

const NO_SECRETS: UnitSecrets = { pin: null, isPinChosen: false, network: null };

/** The PINs and Wi-Fi passwords of one run of setup. They go with it, or after a long absence. */
export class SetupMemory {
  readonly offer = new Store<RepeatOffer | null>(null);
  /** Of the unit that is being set up. */
  private draft = NO_SECRETS;
  private saved = NO_SECRETS;

  constructor(
    private readonly scope: CancelScope,
    private readonly foreground: Foreground,
    private readonly onExpired: () => void,
  ) {
    this.startLimit();
  }

  /** Of the unit that `offer` names. */
  get last(): UnitSecrets {
    return this.saved;
  }

  note(secrets: Partial<UnitSecrets>): void {
    if (!this.scope.isCancelled) this.draft = { ...this.draft, ...secrets };
  }

  /** A unit that kept the last one's network passes its password on. */
  noteJoin(ssid: string | null, credentials: Credentials | null): void {
    const { network } = this.saved;
    const isSame = network !== "bluetoothOnly" && network?.ssid === ssid;
    this.note({ network: credentials ?? (isSame ? network : null) });
  }

  /** The unit is saved, so the next is offered what it was given, unless it came with an odd PIN. */
  keep(unitName: string): void {
    const { draft, saved } = this;
    if (saved.isPinChosen && !draft.isPinChosen && draft.pin !== saved.pin) return;
    const { pin, network } = draft;
    this.saved = { pin, network, isPinChosen: draft.isPinChosen || saved.isPinChosen };
    const shown =
      network === null || network === "bluetoothOnly" ? network : { ssid: network.ssid };
    this.offer.set(pin === null ? null : { unitName, network: shown });
  }

  private startLimit(): void {
    const kept = this.scope.child();
    limitInBackground(kept, this.foreground, BACKGROUND_LIMIT_MS);
    kept.onCancel(() => {
      this.draft = this.saved = NO_SECRETS;
      this.offer.set(null);
      if (this.scope.isCancelled) return;
      this.startLimit();
      this.onExpired();
    });
  }
}
