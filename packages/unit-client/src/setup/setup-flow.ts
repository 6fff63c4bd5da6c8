import type { CancelScope } from "../async/cancel-scope";
import { Store, type Readable } from "../async/store";
import { PinPrompter } from "../auth/pin-prompter";
import type { ClientContext } from "../context";
import { failureOf } from "../errors";
import { MAX_UNIT_NAME_LENGTH, tidyName, validateName } from "../names";
import type { UnitRecord } from "../storage/unit-records";
import type { UnitController } from "../unit/unit-controller";
import { findCopySource } from "./copy-source";
import type { UnitNetwork, WifiJoinState } from "./join-state";
import { SetupAuth } from "./setup-auth";
import { SetupLink, type ConfigRead } from "./setup-link";
import { SetupMemory, type RepeatOffer } from "./setup-memory";
import type { CopyOffer, SetupStep } from "./setup-step";
import { UnitScan, type FoundUnit } from "./unit-scan";
import { WifiJoin } from "./wifi-join";

/** The next screen takes the connection over, since on some firmware a new one costs a PIN. */
const HANDOVER_MS = 3000;

export type NewUnit = Pick<UnitRecord, "name" | "bleId"> & {
  network: UnitNetwork | null;
  config: ConfigRead;
};

export type SetupOptions = {
  /** Oldest first. */
  units(): UnitController[];
  /** Returns the unit's id. */
  save(unit: NewUnit): string;
};

/** The setup of one unit. */
type Attempt = {
  unit: FoundUnit;
  scope: CancelScope;
  link: SetupLink;
  wifi: WifiJoin | null;
  /** The user asked for the last unit's PIN and network. */
  isRepeat: boolean;
};

/** Adds units, one after another. Nothing of a new unit is stored before `save`. */
export class SetupFlow {
  readonly step = new Store<SetupStep>({ name: "scan" });
  readonly scan: UnitScan;
  /** For setup's own PIN step. A token that expires later is renewed at the client's prompter. */
  readonly pinPrompter: PinPrompter;
  /** `wifi`, for a screen to follow. It changes only along with the step. */
  readonly wifiJoin: Readable<WifiJoin | null> = {
    get: () => this.attempt?.wifi ?? null,
    subscribe: (listener) => this.step.subscribe(() => listener(this.wifi)),
  };
  private readonly scope: CancelScope;
  private readonly memory: SetupMemory;
  private attempt: Attempt | null = null;
  private lastSavedId: string | null = null;

  constructor(
    private readonly context: ClientContext,
    private readonly options: SetupOptions,
  ) {
    this.scope = context.scope.child();
    this.scan = new UnitScan(context, (id) => {
      return options.units().find(({ record }) => record.bleId === id)?.record.name ?? null;
    });
    this.pinPrompter = new PinPrompter(context);
    this.memory = new SetupMemory(this.scope, context.foreground, () => this.startUnitOver());
    this.scope.onCancel(() => this.scan.stop());
    void this.scan.start();
  }

  /** Set from the step `wifi` on. */
  get wifi(): WifiJoin | null {
    return this.wifiJoin.get();
  }

  /** Set once a unit has been saved, for as long as its PIN is remembered. */
  get repeatOffer(): Readable<RepeatOffer | null> {
    return this.memory.offer;
  }

  /** Cancelling at `pinPrompter` goes back to the scan. */
  async choose(unit: FoundUnit): Promise<void> {
    const { context } = this;
    this.endAttempt();
    const scope = this.scope.child();
    const link = new SetupLink(context.bluetoothFor(unit.id));
    const auth = new SetupAuth(link, unit.savedName ?? unit.name ?? "", context.foreground);
    const attempt: Attempt = { unit, scope, link, wifi: null, isRepeat: false };
    const release = link.transport.hold();
    scope.onCancel(release);
    this.attempt = attempt;
    this.step.set({ name: "pin", unit, problem: null });
    try {
      const pin = await auth.getIn(this.pinPrompter, scope);
      if (pin === null) return this.backToScan();
      this.memory.note({ pin, isPinChosen: pin === auth.createdPin, network: null });
      this.askNetwork(attempt, auth);
      if (attempt.isRepeat && pin === this.memory.last.pin) this.repeatNetwork();
    } catch (error) {
      context.report("setup", error);
      if (!scope.isCancelled) this.step.set({ name: "pin", unit, problem: failureOf(error) });
    } finally {
      release();
    }
  }

  /** At the step `pin`: gives this unit the last one's PIN, and then its network. */
  async repeatPinAndNetwork(): Promise<void> {
    const { pin } = this.memory.last;
    if (!this.attempt || pin === null) return;
    this.attempt.isRepeat = true;
    await this.pinPrompter.submit(pin);
  }

  /** At the step `wifi`. A unit that is on that network already, or on any for none, stays there. */
  repeatNetwork(): void {
    const { network } = this.memory.last;
    const { wifi } = this;
    if (!wifi || !network) return;
    const { current } = wifi.state.get();
    const isBluetoothOnly = network === "bluetoothOnly";
    if (current && (isBluetoothOnly || current.ssid === network.ssid)) wifi.keepCurrentNetwork();
    else if (isBluetoothOnly) this.useBluetoothOnly();
    else void wifi.join(network.ssid, network.pass);
  }

  useBluetoothOnly(): void {
    this.wifi?.skip();
    if (this.wifi?.state.get().phase === "skipped") this.memory.note({ network: "bluetoothOnly" });
  }

  backToNetworks(): void {
    if (this.step.get().name === "name") void this.wifi?.rescan();
  }

  backToScan(): void {
    this.endAttempt();
    if (this.scope.isCancelled) return;
    this.step.set({ name: "scan" });
    void this.scan.start();
  }

  /**
   * Returns the unit's id; `backToScan` then leads to the next unit. Throws for an invalid name, or
   * if the storage refuses.
   */
  save(typedName: string): string {
    const step = this.step.get();
    const link = this.attempt?.link;
    const config = link?.config.get();
    if (step.name !== "name" || !link || !config || validateName(typedName, MAX_UNIT_NAME_LENGTH)) {
      throw new RangeError("Setup can't finish with that");
    }
    const { unit, address, ssid } = step;
    const name = tidyName(typedName);
    const network = address && { address, ssid };
    const unitId = this.options.save({ name, bleId: unit.id, network, config });
    if (!network) {
      const handover = this.context.scope.child();
      handover.onCancel(link.transport.hold({ isSoft: true }));
      handover.setDeadline(HANDOVER_MS);
    }
    this.memory.keep(name);
    this.lastSavedId = unitId;
    this.endAttempt();
    this.step.set({ name: "saved", unitId });
    return unitId;
  }

  /** Saves the last unit of a run, as `save` does. */
  finish(typedName: string): string {
    const unitId = this.save(typedName);
    this.close();
    return unitId;
  }

  close(): void {
    this.scope.cancel();
  }

  private endAttempt(): void {
    this.scan.stop();
    this.attempt?.scope.cancel();
    this.attempt = null;
  }

  /** Its token has run out by now, and a password that was typed goes with the list. */
  private startUnitOver(): void {
    const step = this.step.get();
    const isJoining = this.wifi?.state.get().phase === "joining";
    if (step.name === "wifi" && !isJoining) void this.choose(step.unit);
  }

  private savedAs({ link }: Attempt): UnitController | undefined {
    return this.options.units().find(({ record }) => record.mac === link.mac);
  }

  private askNetwork(attempt: Attempt, auth: SetupAuth): void {
    const { context, memory } = this;
    const { unit, link, scope } = attempt;
    const wifi = new WifiJoin(context, {
      scope: context.scope,
      link,
      unit: () => this.savedAs(attempt)?.record ?? { id: unit.id, name: unit.name ?? link.mac! },
      isChange: false,
      askPin: (pinScope) => auth.renew(context.pinPrompter, pinScope),
      onConfig: (listener) => link.config.subscribe((config) => config && listener(config)),
      onJoined: (network, credentials) => {
        // It has moved, whether or not setup is finished.
        this.savedAs(attempt)?.moveTo(network);
        if (!scope.isCancelled) memory.noteJoin(network.ssid, credentials);
      },
    });
    attempt.wifi = wifi;
    scope.onCancel(wifi.state.subscribe((state) => this.step.set(this.stepFor(attempt, state))));
    scope.onCancel(() => wifi.close());
    this.step.set(this.stepFor(attempt, wifi.state.get()));
  }

  private stepFor(attempt: Attempt, { phase, current, lan }: WifiJoinState): SetupStep {
    const record = this.savedAs(attempt)?.record;
    const unit = { ...attempt.unit, savedName: record?.name ?? null };
    if (phase !== "joined" && phase !== "skipped") return { name: "wifi", unit };
    const network = { address: null, ssid: null, ...(phase === "joined" && current) };
    const saved = record ? { id: record.id, ip: record.ip } : null;
    return { name: "name", unit, ...network, lan, saved, copy: this.copyOfferFor(attempt) };
  }

  private copyOfferFor(attempt: Attempt): CopyOffer | null {
    const saved = this.savedAs(attempt);
    const others = this.options.units().filter((unit) => unit !== saved);
    const last = others.filter(({ record }) => record.id === this.lastSavedId);
    const channels = attempt.link.config.get()?.reply.channels ?? [];
    const source = findCopySource([...last, ...others.reverse()], channels)?.record;
    const isSuggested = this.lastSavedId !== null && !saved;
    return source ? { sourceId: source.id, sourceName: source.name, isSuggested } : null;
  }
}
