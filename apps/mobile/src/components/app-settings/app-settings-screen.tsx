import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Section } from "@/components/ui/card";
import { Choice } from "@/components/ui/choice";
import { ListRow } from "@/components/ui/list-row";
import { Page } from "@/components/ui/page";
import {
  LANGUAGE_CHOICES,
  setPreference,
  useClockStyle,
  useLanguageChoice,
} from "@/state/preferences";

const CLOCK_STYLES = ["24h", "12h"] as const;

export function AppSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguageChoice();
  const clock = useClockStyle();
  return (
    <Page title={t("appSettings.title")} notices="appSettings">
      <Section label={t("appSettings.language")}>
        <Choice
          label={t("appSettings.language")}
          options={LANGUAGE_CHOICES}
          value={language}
          labelOf={(option) => t(`appSettings.languages.${option}`)}
          onChange={(option) => setPreference({ language: option })}
        />
      </Section>
      <Section label={t("appSettings.clock")}>
        <Choice
          label={t("appSettings.clock")}
          options={CLOCK_STYLES}
          value={clock}
          labelOf={(option) => t(`appSettings.clocks.${option}`)}
          onChange={(option) => setPreference({ clock: option })}
        />
      </Section>
      <Card>
        <ListRow
          glyph="info"
          title={t("about.title")}
          detail={t("about.local")}
          onPress={() => router.navigate("/about")}
        />
      </Card>
    </Page>
  );
}
