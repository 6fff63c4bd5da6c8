export const CHANNEL_COUNT = 6;
export const CHANNEL_INDEXES: readonly number[] = [1, 2, 3, 4, 5, 6];
export const MAX_TIMEOUT_SEC = 600;
export const MAX_CHANNEL_NAME_LENGTH = 20;

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;
export const PIN_TRIES = 5;
export const LOCK_SEC = 300;
export const TOKEN_LIFE_SEC = 300;

export const MAX_SSID_BYTES = 32;
export const MAX_WIFI_PASSWORD_BYTES = 64;

export const MAX_REQUEST_BYTES = 1024;
export const MAX_REPLY_BYTES = 16 * 1024;
