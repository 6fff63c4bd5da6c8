import type { Cancel, ConfigReply, UnitAddress } from "@relay-control/unit-protocol";

import { PinDesk } from "../access/pin-desk";
import { bluetoothProblemOf, type BluetoothProblem, type WifiProblem } from "../access/unreached";
import type { ClientContext } from "../context";
import { MAX_UNIT_NAME_LENGTH, nameFlaw, tidyName } from "../names";
import type { UnitRecord } from "../storage/unit-records";
import { Store } from "../support/store";
import { FirstContact } from "./first-contact";
import { checkLan } from "./lan-check";
import { UnitScan, type FoundUnit } from "./unit-scan";
import { WifiJoin } from "./wifi-join";

export type SetupStep =
  | { name: "scan" }
  /** With no problem and no prompt at the desk, it is still connecting. */
  | { name: "pin"; unit: FoundUnit; problem: BluetoothProblem | null }
  | { name: "wifi"; unit: FoundUnit }
  | {
      name: "name";
      unit: FoundUnit;
      address: UnitAddress;
      /** The name that it has here already, if it is being added again. */
      savedName: string | null;
      lan: "checking" | "reached" | WifiProblem;
    };

export type NewUnit = Pick<UnitRecord, "name" | "bleId" | "ip" | "port">;

export type SetupHost = {
  records(): UnitRecord[];
  /** Returns the unit's id. */
  save(unit: NewUnit, config: ConfigReply): string;
};

type Attempt = { first: FirstContact; letGo: Cancel; wifi: WifiJoin | null };

/** Adds one unit. Nothing is stored before `finish`, so leaving early leaves nothing behind. */
export class SetupFlow {
  readonly step = new Store<SetupStep>({ name: "scan" });
  readonly scan: UnitScan;
  /** Setup's own PIN step. A token that expires later is renewed at the client's desk. */
  readonly pinDesk: PinDesk;
  private attempt: Attempt | null = null;

  constructor(
    private readonly context: ClientContext,
    private readonly host: SetupHost,
  ) {
    const isAdded = (id: string): boolean => host.records().some(({ bleId }) => bleId === id);
    this.scan = new UnitScan(context.clock, context.radio, isAdded);
    this.pinDesk = new PinDesk(context.clock);
    void this.scan.start();
  }

  /** Set while the step is `wifi`. */
  get wifi(): WifiJoin | null {
    return this.attempt?.wifi ?? null;
  }

  /** Cancelling at `pinDesk` goes back to the scan. */
  async choose(unit: FoundUnit): Promise<void> {
    this.close();
    const first = new FirstContact(this.context, unit.id, unit.name ?? "");
    const attempt: Attempt = { first, letGo: first.contact.line.hold(), wifi: null };
    const isCurrent = (): boolean => this.attempt === attempt;
    this.attempt = attempt;
    this.step.set({ name: "pin", unit, problem: null });
    try {
      const isIn = await first.getIn(this.pinDesk, isCurrent);
      if (!isCurrent()) return;
      if (!isIn) return this.backToScan();
    } catch (error) {
      attempt.letGo();
      if (isCurrent()) this.step.set({ name: "pin", unit, problem: bluetoothProblemOf(error) });
      return;
    }
    attempt.wifi = new WifiJoin(this.context, {
      route: first.route,
      line: first.contact.line,
      needsFreshPin: false,
      unlock: (purpose) => first.unlockAgain(this.context.pinDesk, purpose),
      onJoined: (address) => void this.askName(attempt, unit, address),
    });
    this.step.set({ name: "wifi", unit });
  }

  backToScan(): void {
    this.close();
    this.step.set({ name: "scan" });
    void this.scan.start();
  }

  /** Returns the unit's id. Throws for a flawed name, or if the storage refuses. */
  finish(typedName: string): string {
    const step = this.step.get();
    const config = this.attempt?.first.config;
    if (step.name !== "name" || !config || nameFlaw(typedName, MAX_UNIT_NAME_LENGTH)) {
      throw new RangeError("Setup can't finish with that");
    }
    const id = this.host.save(
      { name: tidyName(typedName), bleId: step.unit.id, ...step.address },
      config,
    );
    this.close();
    return id;
  }

  close(): void {
    this.scan.stop();
    this.pinDesk.cancel();
    this.attempt?.wifi?.close();
    this.attempt?.letGo();
    this.attempt = null;
  }

  private async askName(attempt: Attempt, unit: FoundUnit, address: UnitAddress): Promise<void> {
    const { config, contact } = attempt.first;
    if (!config) return;
    attempt.wifi?.close();
    attempt.letGo();
    const { mac } = config;
    const savedName = this.host.records().find((record) => record.mac === mac)?.name ?? null;
    const step = { name: "name", unit, address, savedName } as const;
    const isCurrent = (): boolean => this.attempt === attempt;

    this.step.set({ ...step, lan: "checking" });
    const problem = await checkLan(
      this.context.lan,
      { mac, address, session: contact.session },
      isCurrent,
    );
    if (isCurrent()) this.step.set({ ...step, lan: problem ?? "reached" });
  }
}
