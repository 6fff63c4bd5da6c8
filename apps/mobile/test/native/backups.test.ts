import { expect, test, vi } from "vitest";

const native = vi.hoisted(() => ({ folders: new Set<string>(), excluded: [] as string[] }));

vi.mock("@/lib/platform/backups", () => import("@/lib/platform/backups.ios"));
vi.mock("react-native-mmkv", () => ({
  createMMKV: ({ path = "/app/Documents/mmkv" }) => native.folders.add(path),
}));
vi.mock("react-native-blob-util", () => ({
  default: {
    fs: { dirs: { DocumentDir: "/app/Documents" } },
    // iOS can only mark a folder that is there.
    ios: { excludeFromBackupKey: (path) => native.folders.has(path) && native.excluded.push(path) },
  },
}));

test("opening the storage on iOS takes its folder out of backups", async () => {
  await import("@/lib/platform/storage");
  expect(native.excluded).toEqual(["/app/Documents/mmkv"]);
});
