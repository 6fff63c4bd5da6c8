import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ActionResult } from "@relay-control/unit-client";

import { IconCaption } from "@/components/ui/icon-caption";
import { resultMark, resultTone } from "@/lib/result-text";

export function UnseenResultMark({ result }: { result: ActionResult }): ReactNode {
  const { t } = useTranslation();
  return <IconCaption icon="warning" tone={resultTone(result)} text={resultMark(t, result)} />;
}
