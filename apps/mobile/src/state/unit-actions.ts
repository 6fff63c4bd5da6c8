import type { Outcome, UnitController } from "@relay-control/unit-client";
import type { ChannelSettings, SavePreview } from "@relay-control/unit-protocol";

import { vibrateError, vibrateSuccess } from "@/lib/haptics";
import { i18n } from "@/lib/i18n";

import { client } from "./client";
import { clearNotice, showNotice, type NoticeScreen } from "./notice";

type Failure = Exclude<Outcome, "done" | "cancelled">;
type Wording = { done?: string; failed?: (failure: Failure) => string };

function failureText(failure: Failure): string {
  return i18n.t(`outcome.${failure}`);
}

/** Runs an action and tells the user how it ended. */
async function act(
  id: string,
  screen: NoticeScreen,
  action: (unit: UnitController) => Promise<Outcome>,
  { done, failed = failureText }: Wording = {},
): Promise<Outcome> {
  const unit = client.unit(id);
  clearNotice(screen);
  const outcome = unit ? await action(unit) : "cancelled";
  if (outcome === "done") {
    vibrateSuccess();
    if (done) showNotice({ screen, tone: "good", text: done });
  } else if (outcome !== "cancelled") {
    vibrateError();
    showNotice({ screen, tone: "danger", text: failed(outcome) });
  }
  return outcome;
}

export function reloadUnit(id: string): void {
  client.unit(id)?.reload();
}

export function retryBluetooth(id: string): void {
  void client.unit(id)?.retryBluetooth();
}

export function connectByBluetooth(id: string): void {
  void client.unit(id)?.pin.connect();
}

export function previewChannel(
  id: string,
  channel: number,
  wanted: ChannelSettings,
): SavePreview | null {
  return null;
}

export function saveChannel(
  id: string,
  channel: number,
  wanted: ChannelSettings,
): Promise<Outcome> {
  return act(id, "channel", (unit) => unit.channels.save(channel, wanted));
}

export function switchChannel(id: string, channel: number, name: string, on: boolean): void {
  void act(id, "dashboard", (unit) => unit.channels.switchManual(channel, on), {
    failed: (failure) => `${name}: ${failureText(failure)}`,
  });
}

export function resetChannels(id: string): Promise<Outcome> {
  return act(id, "unitSettings", (unit) => unit.channels.resetAll(), {
    done: i18n.t("reset.done"),
  });
}

export function changePin(id: string, newPin: string): Promise<Outcome> {
  return act(id, "unitSettings", (unit) => unit.pin.change(newPin), {
    done: i18n.t("changePin.done"),
    failed: (failure) =>
      failure === "unconfirmed" || failure === "refused"
        ? i18n.t(`changePin.${failure}`)
        : failureText(failure),
  });
}

/** Throws if the phone could not store the name. */
export function renameUnit(id: string, name: string): void {
  client.unit(id)?.rename(name);
}

/** False if nothing was deleted. */
export async function deleteUnit(id: string, name: string): Promise<boolean> {
  const fate = await client.deleteUnit(id);
  if (fate === null) return false;
  const tone = fate === "forgotten" ? "good" : "warning";
  showNotice({ screen: "devices", tone, text: i18n.t(`delete.${fate}`, { name }) });
  return true;
}
