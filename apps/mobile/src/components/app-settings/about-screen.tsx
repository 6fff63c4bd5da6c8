import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Section } from "@/components/ui/card";
import { ValueRow } from "@/components/ui/list-row";
import { Page } from "@/components/ui/page";
import { Typography } from "@/components/ui/typography";
import { goBack } from "@/lib/navigation";

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t("about.title")} subtitle={t("common.appName")} onBack={goBack}>
      <Card>
        <ValueRow
          label={t("about.version")}
          value={Constants.expoConfig?.version ?? t("state.UNKNOWN")}
        />
      </Card>
      <Section label={t("about.privacy")}>
        <Card className="gap-2 p-4">
          <Typography variant="strong">{t("about.local")}</Typography>
          <Typography variant="small" tone="muted">
            {t("about.localDetail")}
          </Typography>
        </Card>
      </Section>
      <Typography variant="small" tone="muted">
        {t("about.translation")}
      </Typography>
    </Page>
  );
}
