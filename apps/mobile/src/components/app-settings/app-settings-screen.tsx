import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NoticeBar } from "@/components/shell/notice-bar";
import { Card, Section } from "@/components/ui/card";
import { RadioGroup } from "@/components/ui/radio-group";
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
    <Page title={t("appSettings.title")} notice={<NoticeBar screen="appSettings" />}>
      <Section label={t("appSettings.language")}>
        <RadioGroup
          label={t("appSettings.language")}
          options={LANGUAGE_CHOICES}
          value={language}
          getLabel={(option) => t(`appSettings.languages.${option}`)}
          onChange={(option) => setPreference({ language: option })}
        />
      </Section>
      <Section label={t("appSettings.clock")}>
        <RadioGroup
          label={t("appSettings.clock")}
          options={CLOCK_STYLES}
          value={clock}
          getLabel={(option) => t(`appSettings.clocks.${option}`)}
          onChange={(option) => setPreference({ clock: option })}
        />
      </Section>
      <Card>
        <ListRow
          icon="info"
          title={t("about.title")}
          detail={t("about.local")}
          onPress={() => router.navigate("/about")}
        />
      </Card>
    </Page>
  );
}
