import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

/** Ticks any closer together are felt as a buzz. */
const TICK_GAP_MS = 80;

let tickedAt = 0;

// A phone with no motor rejects, which is no fault.
function play(feedback: Promise<void>): void {
  feedback.catch(() => {});
}

export function vibrateTick(): void {
  if (Math.abs(Date.now() - tickedAt) < TICK_GAP_MS) return;
  tickedAt = Date.now();
  play(selectionAsync());
}

export function vibrateSuccess(): void {
  play(notificationAsync(NotificationFeedbackType.Success));
}

export function vibrateError(): void {
  play(notificationAsync(NotificationFeedbackType.Error));
}
