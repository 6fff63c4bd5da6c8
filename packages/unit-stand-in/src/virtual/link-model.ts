/** How long each step on a link takes. */
export type LinkModel = {
  httpRequestMs: number;
  bluetoothConnectMs: number;
  /** One acknowledged write. An MTU exchange costs the same. */
  bluetoothWriteMs: number;
  bluetoothNotifyMs: number;
};

export const TYPICAL_LINK: LinkModel = {
  httpRequestMs: 60,
  bluetoothConnectMs: 900,
  bluetoothWriteMs: 60,
  bluetoothNotifyMs: 8,
};

export const QUICK_LINK: LinkModel = {
  httpRequestMs: 2,
  bluetoothConnectMs: 50,
  bluetoothWriteMs: 2,
  bluetoothNotifyMs: 1,
};
