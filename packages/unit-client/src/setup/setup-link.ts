import {
  isRefusal,
  LinkError,
  UnreadableReplyError,
  type Operation,
  type RequestOf,
} from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import { Store } from "../async/store";
import { bluetoothProblemOf, isPairingError, NotDeliveredError } from "../errors";
import type { BluetoothTransport } from "../transport/bluetooth-transport";
import { retryOnceIfBusy, type Exchange, type OnSend, type Turn } from "../transport/transport";

export type ConfigRead = Exchange<"getConfig">;

/** For a unit that is saved: its `mac` is known, and its store hears of each read. */
type SavedUnitAccess = { mac: string; readConfig(turn: Turn): Promise<ConfigRead> };

/** What setup and a change of Wi-Fi ask of one unit. Both need Bluetooth. */
export class SetupLink {
  /** The last config that the unit gave. */
  readonly config = new Store<ConfigRead | null>(null);
  /** The unit came without a PIN and has shown no address, so it has no network to fall back on. */
  isNewToWifi = false;

  constructor(
    readonly transport: BluetoothTransport,
    private readonly saved?: SavedUnitAccess,
  ) {}

  get mac(): string | undefined {
    return this.saved?.mac ?? this.config.get()?.reply.mac;
  }

  send<Op extends Operation>(
    request: RequestOf<Op>,
    scope: CancelScope,
    onSend?: OnSend,
  ): Promise<Exchange<Op>> {
    return this.run(scope, (turn) => turn.send<Op>(request, onSend));
  }

  /** A connection's first reply is easily lost, and a read is safe to repeat. */
  async readConfig(scope: CancelScope): Promise<ConfigRead> {
    const config = await this.readOnce(scope)
      .catch((error: unknown) => {
        if (!(error instanceof LinkError)) throw error;
        return this.readOnce(scope);
      })
      .catch((error: unknown) => {
        if (!(error instanceof LinkError) || error.kind !== "badReply") throw error;
        throw new UnreadableReplyError("getConfig", [{ field: "(reply)", expected: "JSON" }]);
      });
    if (config.reply.address) this.isNewToWifi = false;
    this.config.set(config);
    return config;
  }

  /** Null if the firmware does not say, and the connection has been admitted. */
  async readHasPin(scope: CancelScope): Promise<boolean | null> {
    try {
      return (await this.readConfig(scope)).reply.hasPin;
    } catch (error) {
      if (isRefusal(error, "BAD_TOKEN")) return true;
      throw error;
    }
  }

  /** Gives up the token, and any admission that would hide the answer. */
  async findOutIfPinIsSet(scope: CancelScope): Promise<boolean> {
    const { transport } = this;
    transport.session.revoke(transport.session.token);
    const hasPin = await this.readHasPin(scope);
    if (hasPin !== null) return hasPin;
    transport.disconnect();
    return (await this.readHasPin(scope)) !== false;
  }

  private readOnce(scope: CancelScope): Promise<ConfigRead> {
    const read = this.saved?.readConfig ?? ((turn: Turn) => turn.send({ op: "getConfig" }));
    return this.run(scope, read).catch((error: unknown) => {
      throw isPairingError(error) ? new NotDeliveredError(bluetoothProblemOf(error)) : error;
    });
  }

  private run<Result>(scope: CancelScope, job: (turn: Turn) => Promise<Result>): Promise<Result> {
    const options = { priority: "user", scope, mac: this.mac } as const;
    return retryOnceIfBusy(scope, () => this.transport.run(options, job));
  }
}
