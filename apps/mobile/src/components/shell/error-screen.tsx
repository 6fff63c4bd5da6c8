import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/ui/action-button";
import { Page } from "@/components/ui/page";
import { EmptyState } from "@/components/ui/empty-state";
import { goToDevices } from "@/lib/navigation";

type ErrorScreenProps = { variant: "notFound" | "noUnit" | "crash"; children?: ReactNode };

export function ErrorScreen({ variant, children }: ErrorScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t("common.appName")} onBack={goToDevices}>
      <EmptyState
        icon="warning"
        title={t(`errorScreen.${variant}.title`)}
        text={t(`errorScreen.${variant}.text`)}
      >
        {children}
        <ActionButton label={t("errorScreen.toDevices")} onPress={goToDevices} />
      </EmptyState>
    </Page>
  );
}

export function NotFoundScreen(): ReactNode {
  return <ErrorScreen variant="notFound" />;
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ErrorScreen variant="crash">
      <ActionButton variant="secondary" label={t("common.tryAgain")} onPress={() => void retry()} />
    </ErrorScreen>
  );
}
