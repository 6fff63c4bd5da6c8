import {
  isRead,
  LinkError,
  RefusedError,
  type Cancel,
  type Operation,
  type RequestOf,
} from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import { SerialQueue, type Priority } from "../async/serial-queue";
import { Session } from "../auth/session";
import { BluetoothLink } from "../links/bluetooth-link";
import type { ClientPlatform } from "../platform";
import { BluetoothConnection, HungUpBeforeAuthError } from "./bluetooth-connection";
import type { BluetoothPool, PoolMember } from "./bluetooth-pool";
import { HangUps } from "./hang-ups";
import { bluetoothProblemOf, isUnexpected, NotDeliveredError } from "../errors";
import type { Exchange, OnSend, Transport, Turn, TurnOptions } from "./transport";

const CONNECT_TRIES = 3;
const RECONNECT_PAUSE_MS = 300;

export type BluetoothHost = Pick<ClientPlatform, "clock" | "log" | "radio" | "foreground"> & {
  scope: CancelScope;
  pool: BluetoothPool;
};

export type HoldOptions = {
  /** Only for a row in a list, so another unit may take the connection's place. */
  isSoft?: boolean;
  /** To see whether a unit still has no PIN. */
  needsNoToken?: boolean;
  lastsInBackground?: boolean;
  onLost?(wasEvicted: boolean): void;
};

/**
 * Reaches a unit over Bluetooth, on one connection that all parts of the app share. It opens on
 * first use and lasts only while it is held, because a connected unit is invisible to other phones.
 */
export class BluetoothTransport implements Transport, PoolMember {
  /** Shared with Wi-Fi, and with setup when that means the same hardware. */
  readonly session: Session;
  readonly hangUps = new HangUps();
  private readonly queue: SerialQueue;
  private readonly holds = new Set<HoldOptions>();
  private connection: BluetoothConnection | null = null;
  private opening: { scope: CancelScope; done: Promise<BluetoothConnection> } | null = null;
  private turns = 0;
  private isEvicting = false;

  constructor(
    private readonly host: BluetoothHost,
    readonly bleId: string,
  ) {
    this.session = new Session(host.clock);
    this.queue = new SerialQueue(host.clock);
  }

  get isConnected(): boolean {
    return this.connection !== null && this.opening === null;
  }

  get isAdmitted(): boolean {
    return this.connection?.isAdmitted === true;
  }

  get isInUse(): boolean {
    return [...this.holds].some(({ isSoft }) => !isSoft);
  }

  get needsNoToken(): boolean {
    return [...this.holds].some(({ needsNoToken }) => needsNoToken);
  }

  get isIdle(): boolean {
    return this.turns === 0;
  }

  get canReconnect(): boolean {
    return this.session.token !== undefined && !this.opensWithAuth;
  }

  private get opensWithAuth(): boolean {
    return this.hangUps.areCertain;
  }

  /** Allows a connection. It does not open one. */
  hold(options: HoldOptions = {}): Cancel {
    const hold = { ...options };
    this.holds.add(hold);
    return () => this.holds.delete(hold) && this.closeIfUnneeded();
  }

  closeIfUnneeded(): void {
    const isActive = this.host.foreground.isActive();
    // Android's pairing dialog sends the app to the background, and closing would cancel it.
    if (!isActive && this.connection?.link.mayBePairing) return;
    if (![...this.holds].some((hold) => isActive || hold.lastsInBackground)) this.disconnect();
  }

  /** Ends the connection, or the attempt at one, under any request that is waiting on it. */
  disconnect(): void {
    const { opening } = this;
    this.opening = null;
    opening?.scope.cancel();
    this.connection?.close();
  }

  evict(): void {
    this.isEvicting = true;
    this.disconnect();
    this.isEvicting = false;
  }

  /** Resolves once a PIN could go out at once. */
  prepare(options: TurnOptions): Promise<void> {
    return this.use(options, (connection) => this.warmUp(connection, options, true));
  }

  run<Result>(options: TurnOptions, job: (turn: Turn) => Promise<Result>): Promise<Result> {
    return this.use(options, (connection) => {
      const send: Turn["send"] = async <Op extends Operation>(
        request: RequestOf<Op>,
        onSend?: OnSend,
      ) => {
        if (!isRead(request)) await this.warmUp(connection, options, request.op === "auth");
        const exchanged = await this.send<Op>(connection, request, options, onSend);
        if (isRead(request)) options.scope.throwIfCancelled();
        return exchanged;
      };
      const waitingPriority = (): Priority | undefined => this.queue.waitingPriority;
      return job({
        link: "bluetooth",
        hasReadConfig: connection.hasReadConfig,
        waitingPriority,
        send,
      });
    });
  }

  private async use<Result>(
    { priority, scope }: TurnOptions,
    job: (connection: BluetoothConnection) => Promise<Result>,
  ): Promise<Result> {
    const isRoutine = priority === "routine";
    const release = this.hold({ isSoft: isRoutine, lastsInBackground: !isRoutine });
    this.turns += 1;
    try {
      for (;;) {
        scope.throwIfCancelled();
        // Outside the queue, so that one failed attempt answers all who wait.
        await scope.race(this.connect());
        const turn = this.queue.run(priority, scope, async () => job(await this.connect()));
        try {
          return await scope.race(turn.finally(() => this.closeIfUnneeded()));
        } catch (error) {
          if (!(error instanceof HungUpBeforeAuthError)) throw error;
        }
      }
    } finally {
      this.turns -= 1;
      release();
    }
  }

  /** Nothing says when notifications are ready, so the first request is one that is safe to lose. */
  private async warmUp(
    connection: BluetoothConnection,
    options: TurnOptions,
    isForAuth: boolean,
  ): Promise<void> {
    if (connection.hasAnswered || (isForAuth && this.opensWithAuth)) return;
    await this.send(connection, { op: "status" }, options).catch((error: unknown) => {
      if (connection.hasAnswered) return;
      // Now sure of the unit's ways, the next connection opens with the PIN.
      if (isForAuth && this.opensWithAuth) throw new HungUpBeforeAuthError();
      const isLost = error instanceof LinkError && !(error instanceof HungUpBeforeAuthError);
      throw isLost ? new NotDeliveredError(bluetoothProblemOf(error)) : error;
    });
  }

  private async send<Op extends Operation>(
    connection: BluetoothConnection,
    request: RequestOf<Op>,
    options: TurnOptions,
    onSend?: OnSend,
  ): Promise<Exchange<Op>> {
    const { clock, foreground, log } = this.host;
    const isFirstRead = isRead(request) && !connection.hasAnswered;
    try {
      const { session } = this;
      return await connection.send<Op>(request, {
        ...options,
        clock,
        foreground,
        log,
        session,
        onSend,
      });
    } catch (error) {
      if (!(error instanceof HungUpBeforeAuthError)) throw error;
      this.hangUps.add();
      throw this.opensWithAuth ? new RefusedError("BAD_TOKEN") : error;
    } finally {
      if (isFirstRead && connection.hasAnswered) this.hangUps.clear();
    }
  }

  private async connect(): Promise<BluetoothConnection> {
    if (this.connection && !this.opening) return this.connection;
    if (!this.opening) {
      const scope = this.host.scope.child();
      const done = scope
        .race(this.open(scope))
        .catch((error: unknown) => {
          throw isUnexpected(error) ? error : new NotDeliveredError(bluetoothProblemOf(error));
        })
        .finally(() => {
          if (this.opening?.scope === scope) this.opening = null;
          scope.cancel();
        });
      this.opening = { scope, done };
    }
    return this.opening.done;
  }

  private async open(scope: CancelScope): Promise<BluetoothConnection> {
    const { radio, clock, pool } = this.host;
    for (let tries = 1; ; tries += 1) {
      const state = await radio.state();
      if (state !== "ready" && state !== "locationOff") throw new NotDeliveredError(state);
      try {
        const opened = await pool.open(this, scope, async () => {
          const link = new BluetoothLink(radio, this.bleId, clock, () => this.takeLoss());
          const connection = (this.connection = new BluetoothConnection(link));
          await link.waitForConnection();
          return connection;
        });
        // The next unit need not wait for this one's MTU exchange.
        await opened.link.open();
        return opened;
      } catch (error) {
        // Android often fails a first connect at once. Silence means that the unit is not there.
        const isPassing = error instanceof LinkError && error.kind === "dropped";
        if (!isPassing || tries === CONNECT_TRIES) throw error;
        await scope.sleep(RECONNECT_PAUSE_MS);
      }
    }
  }

  private takeLoss(): void {
    this.connection = null;
    this.host.pool.leave(this);
    // A holder may renew its hold on hearing of it.
    for (const { onLost } of Array.from(this.holds)) onLost?.(this.isEvicting);
  }
}
