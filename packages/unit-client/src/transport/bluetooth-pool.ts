import type { Clock } from "@relay-control/unit-protocol";

import type { CancelScope } from "../async/cancel-scope";
import { SerialQueue } from "../async/serial-queue";
import { Store } from "../async/store";
import type { Session } from "../auth/session";
import { CONNECT_DEADLINE_MS } from "../links/bluetooth-link";
import { NotDeliveredError } from "../errors";

export const MAX_CONNECTIONS = 4;
const ROOM_CHECK_MS = 20;

export interface PoolMember {
  readonly bleId: string;
  readonly session: Session;
  readonly isConnected: boolean;
  /** A user is looking at the unit or waiting on it, and not just at its row in a list. */
  readonly isInUse: boolean;
  readonly needsNoToken: boolean;
  readonly isIdle: boolean;
  /** It could connect again without a PIN. */
  readonly canReconnect: boolean;
  evict(): void;
  closeIfUnneeded(): void;
}

/** The phone's Bluetooth connections: no more than a phone can hold, and opened one at a time. */
export class BluetoothPool {
  readonly isOpening = new Store(false);
  /** Oldest first. */
  private readonly members = new Set<PoolMember>();
  private readonly queue: SerialQueue;

  constructor(clock: Clock) {
    this.queue = new SerialQueue(clock);
  }

  /** A connected unit does not advertise, so no scan finds it. */
  get connectedIds(): string[] {
    return [...this.members].filter(({ isConnected }) => isConnected).map(({ bleId }) => bleId);
  }

  /** Waits for a place, and runs `connect` in it. The member leaves when its connection ends. */
  open<Result>(
    member: PoolMember,
    scope: CancelScope,
    connect: () => Promise<Result>,
  ): Promise<Result> {
    return this.queue.run(member.isInUse ? "user" : "routine", scope, async () => {
      await this.makeRoom(member, scope);
      scope.throwIfCancelled();
      this.members.add(member);
      this.isOpening.set(true);
      try {
        return await connect();
      } finally {
        this.isOpening.set(false);
      }
    });
  }

  leave(member: PoolMember): void {
    this.members.delete(member);
  }

  closeUnneeded(): void {
    for (const member of this.members) member.closeIfUnneeded();
  }

  private async makeRoom(newcomer: PoolMember, scope: CancelScope): Promise<void> {
    for (let waitedMs = 0; this.members.size >= MAX_CONNECTIONS; waitedMs += ROOM_CHECK_MS) {
      const spare = [...this.members].filter(({ isInUse, isIdle }) => isIdle && !isInUse);
      // A row in a list never costs another its admission, which would take a PIN to regain.
      const oldest =
        spare.find(({ canReconnect }) => canReconnect) ?? (newcomer.isInUse ? spare[0] : undefined);
      // Nor does it take a place that its token may not last to use.
      const hasUseForIt =
        newcomer.isInUse ||
        newcomer.needsNoToken ||
        newcomer.session.tokenLeftMs > CONNECT_DEADLINE_MS;
      if (oldest && hasUseForIt) oldest.evict();
      else if (newcomer.isInUse && waitedMs < CONNECT_DEADLINE_MS) await scope.sleep(ROOM_CHECK_MS);
      else throw new NotDeliveredError("noFreeConnection");
    }
  }
}
