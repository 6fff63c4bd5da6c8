// Our choices, not known facts about the maker's firmware. No real unit is found until they match.

export const RPC_PATH = "/rpc";
export const DEFAULT_PORT = 80;

export const SERVICE_UUID = "b7e10001-5c3a-4f6e-9d21-6a0c8e4f7d13";
export const REQUEST_CHARACTERISTIC_UUID = "b7e10002-5c3a-4f6e-9d21-6a0c8e4f7d13";
export const REPLY_CHARACTERISTIC_UUID = "b7e10003-5c3a-4f6e-9d21-6a0c8e4f7d13";
