import { sleep } from "@relay-control/unit-protocol";

import type { FakeAppState } from "./fake-app-state";
import { ANDROID_11, type Model } from "./models";

const READING_MS = 5000;

/** The phone's permissions, and the user who answers its prompts. */
export class FakeSettings {
  /** Null until the user has been asked. */
  isBluetoothAllowed: boolean | null = true;
  isLocationOn = true;
  answer: "allow" | "deny" | "never" = "allow";
  prompts = 0;
  /** How long the pairing dialog stands before the user attends to it. */
  pairingDelayMs = 0;
  readonly requested: string[] = [];

  constructor(
    private readonly model: Model,
    private readonly clock,
    readonly appState: FakeAppState,
  ) {}

  async prompt() {
    if (this.isBluetoothAllowed !== null) return;
    this.prompts += 1;
    await this.appState.showDialog(
      this.answer === "never" ? new Promise(() => {}) : sleep(this.clock, READING_MS),
    );
    this.isBluetoothAllowed = this.answer === "allow";
  }

  askToPair(pair: () => Promise<void>) {
    return this.appState.showDialog(sleep(this.clock, this.pairingDelayMs).then(pair));
  }

  readonly permissionsAndroid = {
    check: async (name: string) => this.isBluetoothAllowed === true && this.isDeclared(name),
    requestMultiple: async (names: string[]) => {
      this.requested.push(...names);
      await this.prompt();
    },
  };

  private isDeclared(name: string) {
    return name.includes(this.model === ANDROID_11 ? "LOCATION" : "BLUETOOTH_");
  }
}
