import type { ErrorBoundaryProps } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/ui/action-button";
import { Page } from "@/components/ui/page";
import { Placard } from "@/components/ui/placard";
import { goToDevices } from "@/lib/navigation";

type DeadEndProps = { kind: "notFound" | "noUnit" | "crash"; children?: ReactNode };

export function DeadEnd({ kind, children }: DeadEndProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t("common.appName")} onBack={goToDevices}>
      <Placard glyph="warning" title={t(`deadEnd.${kind}.title`)} text={t(`deadEnd.${kind}.text`)}>
        {children}
        <ActionButton label={t("deadEnd.toDevices")} onPress={goToDevices} />
      </Placard>
    </Page>
  );
}

export function NotFoundScreen(): ReactNode {
  return <DeadEnd kind="notFound" />;
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DeadEnd kind="crash">
      <ActionButton kind="plain" label={t("common.tryAgain")} onPress={() => void retry()} />
    </DeadEnd>
  );
}
