import { EventEmitter } from "node:events";

import type { Model } from "./models";

/** React Native's `AppState`. */
export class FakeAppState {
  currentState = "active";
  private readonly events = new EventEmitter();

  constructor(private readonly model: Model) {}

  addEventListener(event: string, listener: (state: string) => void) {
    this.events.on(event, listener);
    return { remove: () => this.events.off(event, listener) };
  }

  /** A system dialog pauses an Android app, which React Native reports as the background. */
  async showDialog<Answer>(answer: Promise<Answer>) {
    this.set(this.model.os === "ios" ? "inactive" : "background");
    try {
      return await answer;
    } finally {
      this.set("active");
    }
  }

  private set(state: string) {
    this.currentState = state;
    this.events.emit("change", state);
  }
}
