import type { Cancel } from "@relay-control/unit-protocol";

/** Something about a phone that is on or off, and that the client listens to. */
export class Switchable {
  readonly listeners = new Set<() => void>();
  private on = true;

  get isOn(): boolean {
    return this.on;
  }

  set(on: boolean): void {
    this.on = on;
    for (const listener of this.listeners) listener();
  }

  onChange(listener: () => void): Cancel {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }
}
