import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { UnreadableField } from "@relay-control/unit-client";

import { Typography } from "@/components/ui/typography";

/** Where a reply stopped making sense, as one text that can be copied for the unit's maker. */
export function UnreadableReply({ operation, field }: UnreadableField): ReactNode {
  const { t } = useTranslation();
  return (
    <Typography variant="value" selectable>
      {t("link.unreadable", { operation, field: field || t("link.wholeReply") })}
    </Typography>
  );
}
