import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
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
  const [isStored, setIsStored] = useState(true);
  return (
    <Page title={t("appSettings.title")}>
      <Section label={t("appSettings.language")}>
        <RadioGroup
          label={t("appSettings.language")}
          options={LANGUAGE_CHOICES}
          value={language}
          getLabel={(option) => t(`appSettings.languages.${option}`)}
          onChange={(option) => setIsStored(setPreference({ language: option }))}
        />
      </Section>
      <Section label={t("appSettings.clock")}>
        <RadioGroup
          label={t("appSettings.clock")}
          options={CLOCK_STYLES}
          value={clock}
          getLabel={(option) => t(`appSettings.clocks.${option}`)}
          onChange={(option) => setIsStored(setPreference({ clock: option }))}
        />
      </Section>
      {!isStored && <Banner tone="danger" text={t("common.notStored")} />}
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
