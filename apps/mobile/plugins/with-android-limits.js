const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} = require("expo/config-plugins");

const RULES_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const ANDROID_11 = "30";
/** Libraries ask for these on every version, but Android 12 has its own for Bluetooth. */
const OLD_BLUETOOTH_PERMISSIONS = [
  "android.permission.BLUETOOTH",
  "android.permission.BLUETOOTH_ADMIN",
  "android.permission.ACCESS_FINE_LOCATION",
];

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withOldPermissionsCapped = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const others = (manifest["uses-permission"] ?? []).filter(
      ({ $ }) => !OLD_BLUETOOTH_PERMISSIONS.includes($["android:name"]),
    );
    const capped = OLD_BLUETOOTH_PERMISSIONS.map((name) => ({
      $: { "android:name": name, "android:maxSdkVersion": ANDROID_11, "tools:node": "replace" },
    }));
    manifest["uses-permission"] = [...others, ...capped];
    return mod;
  });

/**
 * From Android 12, `allowBackup="false"` no longer stops a transfer to a new phone.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
const withNoDataExtraction = (config) => {
  const nothing = { exclude: STORAGE_DOMAINS.map((domain) => ({ $: { domain, path: "." } })) };
  const rules = {
    "data-extraction-rules": { "cloud-backup": nothing, "device-transfer": nothing },
  };

  const withRulesNamed = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RULES_NAME}`;
    return mod;
  });
  return withDangerousMod(withRulesNamed, [
    "android",
    async (mod) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        mod.modRequest.projectRoot,
      );
      await XML.writeXMLAsync({
        path: path.join(resources, "xml", `${RULES_NAME}.xml`),
        xml: rules,
      });
      return mod;
    },
  ]);
};

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) => withPlugins(config, [withOldPermissionsCapped, withNoDataExtraction]);
