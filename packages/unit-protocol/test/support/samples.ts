import { readReply } from "../../src";

export const MAC = "AA:BB:CC:DD:EE:FF";
export const NO_SCHEDULE = { enabled: false, days: 127, start: "08:00", end: "18:00" };

export const STATUS_TEXT =
  '{"ac":"LOST","rssi":-61,"time":"2026-03-02T19:05:11","synced":true,"ch":[{"i":1,"s":"ON","r":0},{"i":2,"s":"PENDING","r":32}]}';
export const SET_CHANNEL_TEXT =
  '{"op":"setChannel","token":"…","ch":2,"mode":"AC_OFF","timeoutSource":"VIRTUAL","timeoutSec":45,"schedule":{"enabled":true,"days":31,"start":"18:00","end":"23:30"}}';

export const channel = (fields = {}) => ({
  index: 1,
  name: "Channel 1",
  mode: "AC_ON",
  manualOn: false,
  timeoutSource: "VIRTUAL",
  timeoutSec: 0,
  knobSec: 0,
  schedule: NO_SCHEDULE,
  ...fields,
});

export const wireChannel = (fields = {}) => {
  const { index, ...rest } = channel();
  return { i: index, ...rest, ...fields };
};

export const during = (start, end, days = 127) => ({ enabled: true, days, start, end });

/** A good reply to each operation. */
export const REPLIES = {
  status: { ...JSON.parse(STATUS_TEXT), mac: MAC, rev: "9f" },
  getConfig: {
    mac: MAC,
    fw: "1.0",
    ip: "192.168.1.9",
    port: 80,
    ssid: "Barn ",
    hasPin: true,
    rev: "9f",
    ch: [wireChannel()],
  },
  auth: { token: "abc" },
  setChannel: { ok: true },
  setManual: { ok: true },
  wifiScan: { networks: [{ ssid: "", rssi: -70, secured: false }] },
  wifiSet: { wifi: "connected", ip: "192.168.1.9", port: 80 },
  setPin: { ok: true },
  resetChannels: { ok: true },
  factoryForget: { ok: true },
};

/** The parsed reply, or what was thrown in its place. */
export function outcomeOfText(op, text) {
  try {
    return readReply({ op }, text);
  } catch (error) {
    return error;
  }
}

export const outcomeOf = (op, body) => outcomeOfText(op, JSON.stringify(body));
