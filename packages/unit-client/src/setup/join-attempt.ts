import {
  isRefusal,
  LinkError,
  POLL_INTERVAL_MS,
  RefusedError,
  REPLY_DEADLINE_MS,
  WIFI_JOIN_DEADLINE_MS,
  type JoinReply,
} from "@relay-control/unit-protocol";

import { CancelledError, type CancelScope } from "../async/cancel-scope";
import { whileActive } from "../async/foreground";
import type { ClientContext } from "../context";
import { failureOf, isUnexpected } from "../errors";
import type { SentRequest } from "../transport/transport";
import type { Obstacle, UnitNetwork, WifiFailure } from "./join-state";
import type { Credentials } from "./networks";
import type { ConfigRead, SetupLink } from "./setup-link";

const ASK_AGAIN_MS = 1000;
/** A reply is overdue by then, and the rest of the wait goes to reading the config. */
const REPLY_WAIT_MS = WIFI_JOIN_DEADLINE_MS - REPLY_DEADLINE_MS;

type JoinListener = {
  onSent(endsAt: number): void;
  /** Why the unit can't be asked how the join goes, or null once it can. */
  onObstacle(obstacle: Obstacle | null): void;
};

/** One `wifiSet`, and what tells how it went. It is never sent twice unless it was refused. */
export class JoinAttempt {
  /** Set while the request may have had an effect, with how the unit stood just before it. */
  private sent: (SentRequest & { formerSsid: string | null; isFirstNetwork: boolean }) | null =
    null;
  private saidConnected = false;
  private obstacle: Obstacle | null = null;

  constructor(
    private readonly link: SetupLink,
    private readonly host: Pick<ClientContext, "clock" | "foreground">,
    readonly credentials: Credentials,
    private readonly listener: JoinListener,
  ) {}

  private get ssid(): string {
    return this.credentials.ssid;
  }

  get mayHaveJoined(): boolean {
    return this.sent !== null;
  }

  /** After a refused token it can be run again, and carries on from where it was. */
  async run(scope: CancelScope): Promise<UnitNetwork | WifiFailure> {
    this.obstacle = null;
    const reply = this.sent ? null : await this.send(scope);
    if (reply?.wifi === "failed") {
      this.sent = null;
      return { kind: reply.reason ?? "refused" };
    }
    if (reply?.wifi === "connected") {
      if (reply.address) return { ssid: this.ssid, address: reply.address };
      this.saidConnected = true;
    }
    return this.findOut(scope);
  }

  /**
   * The network, if this config proves the join. A failed join leaves the unit where it was, so a
   * name that it had before proves nothing. Nor does a new address, if a former network could give it.
   */
  provenBy({ reply: { ssid, address }, order }: ConfigRead): UnitNetwork | null {
    const { sent } = this;
    if (!sent || order < sent.order || !address || (ssid ?? this.ssid) !== this.ssid) return null;
    if (this.saidConnected) return { ssid: this.ssid, address };
    const hasMoved = ssid === null ? sent.isFirstNetwork : ssid !== sent.formerSsid;
    return hasMoved ? { ssid, address } : null;
  }

  /** How it stands while no config proves it. */
  get doubt(): WifiFailure {
    const { obstacle, saidConnected } = this;
    return saidConnected && !obstacle ? { kind: "noAddress" } : { kind: "unconfirmed", obstacle };
  }

  /** Goes on asking after the wait, until the unit has had its say or wants a PIN. */
  async followUp(scope: CancelScope, onRead: () => void): Promise<void> {
    while (this.obstacle?.kind !== "needsPin") {
      const config = await whileActive(scope, this.host.foreground, (active) =>
        this.read(active, Infinity),
      );
      onRead();
      if (config && !this.saidConnected) return;
      await scope.sleep(POLL_INTERVAL_MS);
    }
  }

  /** Null if no answer came, so that the unit may or may not be joining. */
  private async send(scope: CancelScope): Promise<JoinReply | null> {
    const { link, credentials } = this;
    const { reply: before } = await link.readConfig(scope);
    try {
      const { reply } = await scope.run((waiting) =>
        link.send({ op: "wifiSet", ...credentials }, waiting, (request) => {
          this.sent = { ...request, formerSsid: before.ssid, isFirstNetwork: link.isNewToWifi };
          waiting.setDeadline(REPLY_WAIT_MS);
          this.listener.onSent(request.sentAt + WIFI_JOIN_DEADLINE_MS);
        }),
      );
      return reply;
    } catch (error) {
      scope.throwIfCancelled();
      if (error instanceof RefusedError) this.sent = null;
      if (!this.sent || isUnexpected(error)) throw error;
      // The read that follows must not queue behind a reply that is not coming.
      if (!(error instanceof LinkError)) link.transport.disconnect();
      return null;
    }
  }

  private async findOut(scope: CancelScope): Promise<UnitNetwork | WifiFailure> {
    const { clock } = this.host;
    // An app that was suspended through the wait still gets one read.
    const dueAt = (this.sent?.sentAt ?? 0) + WIFI_JOIN_DEADLINE_MS;
    const endsAt = Math.max(dueAt, clock.now() + REPLY_DEADLINE_MS);
    for (;;) {
      const config = await this.read(scope, endsAt - clock.now());
      if (this.obstacle?.kind === "needsPin") throw new RefusedError("BAD_TOKEN");
      const network = config && this.provenBy(config);
      if (network) return network;
      if (clock.now() + ASK_AGAIN_MS >= endsAt) return this.doubt;
      this.listener.onObstacle(this.obstacle);
      await scope.sleep(ASK_AGAIN_MS);
    }
  }

  private async read(parent: CancelScope, deadlineMs: number): Promise<ConfigRead | null> {
    try {
      const config = await parent.run((scope) => this.link.readConfig(scope), deadlineMs);
      this.obstacle = null;
      return config;
    } catch (error) {
      parent.throwIfCancelled();
      if (isUnexpected(error)) throw error;
      if (isRefusal(error, "BAD_TOKEN")) this.obstacle = { kind: "needsPin" };
      // Our own deadline says nothing new about the unit.
      else if (!(error instanceof CancelledError)) this.obstacle = failureOf(error);
      return null;
    }
  }
}
