import BlobUtil from "react-native-blob-util";

/** MMKV's folder is in Documents, which iOS backs up. The folder must exist by now. */
export async function keepStorageOutOfBackups(): Promise<void> {
  await BlobUtil.ios.excludeFromBackupKey(`${BlobUtil.fs.dirs.DocumentDir}/mmkv`);
}
