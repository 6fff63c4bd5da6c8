import { createMMKV } from "react-native-mmkv";

import type { KeyValueStorage } from "@relay-control/unit-client";

import { keepStorageOutOfBackups } from "./backups";

const mmkv = createMMKV({ id: "relay-control", recoveryStrategy: "recover-on-error" });
void keepStorageOutOfBackups();

export const storage: KeyValueStorage = {
  keys: () => mmkv.getAllKeys(),
  read: (key) => mmkv.getString(key),
  write: (key, value) => mmkv.set(key, value),
  remove: (key) => void mmkv.remove(key),
};
