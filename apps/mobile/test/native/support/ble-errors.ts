const CODES = {
  cancelled: 2,
  unauthorized: 101,
  poweredOff: 102,
  connectionFailed: 200,
  disconnected: 201,
  alreadyConnected: 203,
  notFound: 204,
  notConnected: 205,
  mtuChangeFailed: 206,
  servicesNotDiscovered: 303,
  writeFailed: 401,
  notifyChangeFailed: 403,
  characteristicNotFound: 404,
  scanStartFailed: 600,
  locationDisabled: 601,
};

/** The native side gives every error as JSON text. */
export function bleError(kind: keyof typeof CODES, details = {}) {
  const blanks = { attErrorCode: null, iosErrorCode: null, androidErrorCode: null, reason: null };
  return new Error(JSON.stringify({ errorCode: CODES[kind], ...blanks, ...details }));
}
