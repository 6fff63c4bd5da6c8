import Constants from "expo-constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card, Section } from "@/components/ui/card";
import { FactRow } from "@/components/ui/list-row";
import { Page } from "@/components/ui/page";
import { Words } from "@/components/ui/words";
import { goBack } from "@/lib/navigation";

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t("about.title")} subtitle={t("common.appName")} onBack={goBack}>
      <Card>
        <FactRow
          label={t("about.version")}
          value={Constants.expoConfig?.version ?? t("state.UNKNOWN")}
        />
      </Card>
      <Section label={t("about.privacy")}>
        <Card className="gap-2 p-4">
          <Words kind="strong">{t("about.local")}</Words>
          <Words kind="small" tone="muted">
            {t("about.localDetail")}
          </Words>
        </Card>
      </Section>
      <Words kind="small" tone="muted">
        {t("about.translation")}
      </Words>
    </Page>
  );
}
