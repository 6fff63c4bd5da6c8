import { isRead, LinkError, RefusedError, type Cancel } from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import type { BluetoothTransport } from "./bluetooth-transport";
import { bluetoothProblemOf, isPairingError, isUnexpected, NotDeliveredError } from "../errors";
import {
  retryOnceIfBusy,
  type LinkKind,
  type Transport,
  type Turn,
  type TurnOptions,
} from "./transport";

export type LinkSelectorOptions = {
  wifi: Transport;
  bluetooth(): BluetoothTransport;
  mac: string;
  isWifiInDoubt(): boolean;
  /** Tells of any change that may bear on `isWifiInDoubt`. */
  onChange(listener: () => void): Cancel;
};

export type RunOptions = Omit<TurnOptions, "mac"> & { only?: LinkKind };

type Job<Result> = (turn: Turn) => Promise<Result>;

/** When neither link got through, the error that tells the user most. */
function mostTelling({ wifi, bluetooth }: Partial<Record<LinkKind, unknown>>): unknown {
  const isAnswer = (error: unknown): boolean =>
    error !== undefined && !(error instanceof LinkError || error instanceof NotDeliveredError);
  return [bluetooth, wifi].find(isAnswer) ?? new NotDeliveredError(bluetoothProblemOf(bluetooth));
}

/** Chooses between a unit's two links for what the user asks. */
export class LinkSelector {
  constructor(private readonly options: LinkSelectorOptions) {}

  /**
   * Wi-Fi goes first, and Bluetooth joins in once Wi-Fi is in doubt, so `job` may start more than
   * once. The first to send anything but a read ends the others: nothing is written twice.
   */
  run<Result>(options: RunOptions, job: Job<Result>): Promise<Result> {
    return retryOnceIfBusy(options.scope, () =>
      options.scope.run((scope) => this.race({ ...options, scope }, job)),
    );
  }

  private race<Result>({ priority, scope, only }: RunOptions, job: Job<Result>): Promise<Result> {
    const { wifi, bluetooth, mac, isWifiInDoubt, onChange } = this.options;
    const links: LinkKind[] = only ? [only] : ["wifi", "bluetooth"];
    const started = new Map<LinkKind, CancelScope>();
    const errors: Partial<Record<LinkKind, unknown>> = {};
    let writer: LinkKind | null = null;

    const claiming = (turn: Turn): Turn => ({
      ...turn,
      send: (request, onSend) =>
        turn.send(request, (sent) => {
          if (isRead(request)) return;
          writer = turn.link;
          for (const [link, other] of started) if (link !== writer) other.cancel();
          onSend?.(sent);
        }),
    });
    const attempt = (link: LinkKind, linkScope: CancelScope): Promise<Result> => {
      const run = (): Promise<Result> =>
        (link === "wifi" ? wifi : bluetooth()).run({ priority, scope: linkScope, mac }, (turn) =>
          job(claiming(turn)),
        );
      return run().catch((error: unknown) => {
        // One lost read, or an address that has just been mended, is worth a second try.
        const isPassing =
          error instanceof LinkError
            ? !isPairingError(error)
            : link === "wifi" && error instanceof NotDeliveredError;
        if (writer || !isPassing) throw error;
        if (!only) start("bluetooth");
        return run();
      });
    };
    let start: (link: LinkKind) => void;

    return new Promise((resolve, reject) => {
      start = (link) => {
        if (started.has(link) || writer || scope.isCancelled) return;
        const linkScope = scope.child();
        started.set(link, linkScope);
        attempt(link, linkScope).then(resolve, (error: unknown) => {
          // A unit that refuses over Wi-Fi has been reached, and would say the same over Bluetooth.
          const isFinal = writer
            ? writer === link
            : link === "wifi" && error instanceof RefusedError;
          if (isFinal || isUnexpected(error)) return reject(error);
          if (writer) return;
          errors[link] = error;
          links.forEach(start);
          if (links.every((one) => one in errors)) reject(mostTelling(errors));
        });
      };
      if (only) return start(only);
      if (isWifiInDoubt() && bluetooth().isAdmitted) return start("bluetooth");
      let wasInDoubt = false;
      const followWifi = (): void => {
        const hasReturned = wasInDoubt && !isWifiInDoubt();
        wasInDoubt = isWifiInDoubt();
        if (wasInDoubt) start("bluetooth");
        // Bluetooth may take seconds more to give up.
        if (hasReturned && "wifi" in errors) {
          started.delete("wifi");
          delete errors.wifi;
          start("wifi");
        }
      };
      scope.onCancel(onChange(followWifi));
      start("wifi");
      followWifi();
    });
  }
}
