import type { Cancel, UnitAddress } from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import { Store } from "../async/store";
import { PinPrompter } from "../auth/pin-prompter";
import type { ClientContext } from "../context";
import { MAX_UNIT_NAME_LENGTH, tidyName, validateName } from "../names";
import type { UnitRecord } from "../storage/unit-records";
import { failureOf, type Failure, type WifiProblem } from "../errors";
import type { Exchange } from "../transport/transport";
import { checkLan } from "./lan-check";
import { SetupAuth } from "./setup-auth";
import { UnitScan, type FoundUnit } from "./unit-scan";
import { WifiJoin } from "./wifi-join";

export type SetupStep =
  | { name: "scan" }
  /** With no problem and no prompt, it is still connecting. */
  | { name: "pin"; unit: FoundUnit; problem: Failure | null }
  | { name: "wifi"; unit: FoundUnit }
  | {
      name: "name";
      unit: FoundUnit;
      /** Null for Bluetooth only, which has no LAN to check. */
      address: UnitAddress | null;
      /** The name that it has here already, if it is being added again. */
      savedName: string | null;
      lan: "checking" | "reached" | WifiProblem | null;
    };

export type NewUnit = Pick<UnitRecord, "name" | "bleId"> & {
  address: UnitAddress | null;
  config: Exchange<"getConfig">;
};

export type SetupOptions = {
  records(): UnitRecord[];
  /** Returns the unit's id. */
  save(unit: NewUnit): string;
};

type Attempt = {
  unit: FoundUnit;
  scope: CancelScope;
  auth: SetupAuth;
  release: Cancel;
  wifi: WifiJoin | null;
};

/** Adds one unit. Nothing is stored before `finish`, so leaving early leaves nothing behind. */
export class SetupFlow {
  readonly step = new Store<SetupStep>({ name: "scan" });
  readonly scan: UnitScan;
  /** For setup's own PIN step. A token that expires later is renewed at the client's prompter. */
  readonly pinPrompter: PinPrompter;
  private attempt: Attempt | null = null;

  constructor(
    private readonly context: ClientContext,
    private readonly options: SetupOptions,
  ) {
    const isAdded = (id: string): boolean => options.records().some(({ bleId }) => bleId === id);
    this.scan = new UnitScan(context, isAdded);
    this.pinPrompter = new PinPrompter(context);
    void this.scan.start();
  }

  /** Set while the step is `wifi`. */
  get wifi(): WifiJoin | null {
    return this.attempt?.wifi ?? null;
  }

  /** Cancelling at `pinPrompter` goes back to the scan. */
  async choose(unit: FoundUnit): Promise<void> {
    const { context } = this;
    this.close();
    const scope = context.scope.child();
    const transport = context.bluetoothFor(unit.id);
    const auth = new SetupAuth(transport, unit.name ?? "");
    const attempt: Attempt = { unit, scope, auth, release: transport.hold(), wifi: null };
    scope.onCancel(attempt.release);
    this.attempt = attempt;
    this.step.set({ name: "pin", unit, problem: null });
    try {
      if (!(await auth.getIn(this.pinPrompter, scope))) return this.backToScan();
    } catch (error) {
      context.report("setup", error);
      attempt.release();
      if (!scope.isCancelled) this.step.set({ name: "pin", unit, problem: failureOf(error) });
      return;
    }
    attempt.wifi = new WifiJoin(context, {
      scope,
      transport,
      mac: auth.config?.reply.mac,
      needsFreshPin: false,
      unlock: (joinScope) => auth.renew(context.pinPrompter, joinScope),
      onJoined: (address) => this.askName(attempt, address),
    });
    this.step.set({ name: "wifi", unit });
  }

  useBluetoothOnly(): void {
    if (this.attempt && this.step.get().name === "wifi") this.askName(this.attempt, null);
  }

  backToScan(): void {
    this.close();
    this.step.set({ name: "scan" });
    void this.scan.start();
  }

  /** Returns the unit's id. Throws for an invalid name, or if the storage refuses. */
  finish(typedName: string): string {
    const step = this.step.get();
    const config = this.attempt?.auth.config;
    if (step.name !== "name" || !config || validateName(typedName, MAX_UNIT_NAME_LENGTH)) {
      throw new RangeError("Setup can't finish with that");
    }
    const { unit, address } = step;
    const id = this.options.save({ name: tidyName(typedName), bleId: unit.id, address, config });
    this.close();
    return id;
  }

  close(): void {
    this.scan.stop();
    this.attempt?.scope.cancel();
    this.attempt = null;
  }

  private askName(attempt: Attempt, address: UnitAddress | null): void {
    const { unit, scope, auth } = attempt;
    if (!auth.config) return;
    attempt.wifi?.close();
    const { mac } = auth.config.reply;
    const savedName = this.options.records().find((record) => record.mac === mac)?.name ?? null;
    const step = { name: "name", unit, address, savedName } as const;
    this.step.set({ ...step, lan: address && "checking" });
    if (!address) return;
    attempt.release();
    checkLan(this.context.lan, { mac, address, session: auth.transport.session }, scope).then(
      (problem) => this.step.set({ ...step, lan: problem ?? "reached" }),
      (error: unknown) => this.context.report("setup", error),
    );
  }
}
