import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";
import { getCalendars, getLocales } from "expo-localization";
import * as z from "zod/mini";

import { tryToStore, VersionedStorage } from "@relay-control/unit-client";

import { i18n, LANGUAGES } from "@/lib/i18n";
import { platform } from "@/lib/platform";
import type { ClockStyle } from "@/lib/time-format";

const STORAGE_KEY = "settings";

export const LANGUAGE_CHOICES = ["phone", ...LANGUAGES] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_CHOICES),
  clock: z.enum(["phone", "24h", "12h"]),
});
type Preferences = z.infer<typeof preferencesSchema>;

const storage = new VersionedStorage(platform);
const stored = storage.read(STORAGE_KEY, preferencesSchema);

const preferences$ = observable<Preferences>(
  typeof stored === "string" ? { language: "phone", clock: "phone" } : stored.data,
);
const phoneClock$ = observable<ClockStyle>("24h");

function applyPreferences(): void {
  const choice = preferences$.language.peek();
  const wanted =
    choice === "phone" ? getLocales().map(({ languageCode }) => languageCode) : [choice];
  const language = wanted.find((code) => LANGUAGES.some((known) => known === code)) ?? "en";
  if (language !== i18n.language) void i18n.changeLanguage(language);
  phoneClock$.set(getCalendars()[0].uses24hourClock === false ? "12h" : "24h");
}

applyPreferences();
// The phone's own settings can only have changed while the app was away.
platform.foreground.onChange(applyPreferences);

/** False if the phone could not store it, so that it lasts only until the app closes. */
export function setPreference(change: Partial<Preferences>): boolean {
  preferences$.assign(change);
  applyPreferences();
  return tryToStore(() => storage.write(STORAGE_KEY, preferences$.peek()));
}

export function useLanguageChoice(): LanguageChoice {
  return useSelector(preferences$.language);
}

export function useClockStyle(): ClockStyle {
  return useSelector(() => {
    const clock = preferences$.clock.get();
    return clock === "phone" ? phoneClock$.get() : clock;
  });
}
