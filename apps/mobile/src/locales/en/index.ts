import { appSettings } from "./app-settings";
import { channel } from "./channel";
import { common } from "./common";
import { copy } from "./copy";
import { dashboard } from "./dashboard";
import { devices } from "./devices";
import { link } from "./link";
import { pin } from "./pin";
import { results } from "./results";
import { setup } from "./setup";
import { unitSettings } from "./unit-settings";
import { wifi } from "./wifi";

/** Each top-level key belongs to one file. */
export const en = {
  ...appSettings,
  ...channel,
  ...common,
  ...copy,
  ...dashboard,
  ...devices,
  ...link,
  ...pin,
  ...results,
  ...setup,
  ...unitSettings,
  ...wifi,
};
