import { previewRelease } from "../../src";

export const NIGHTS = { enabled: true, days: 31, start: "22:00", end: "23:00" };
export const NOON = "2026-03-02T12:00:00";
export const PUMP = { time: NOON, channels: { 1: { timeoutSec: 120 } }, advanceSec: 120 };

export const release = (unit) => unit.channels.release(1, previewRelease(unit.snapshot.get(), 1));
