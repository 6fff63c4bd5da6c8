import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "@/components/ui/confirm-sheet";
import type { UnitProps } from "@/components/unit/unit-layout";
import { resetChannels } from "@/state/unit-settings";

import { UnitActionRow } from "./unit-action-row";
import { useHeldNames } from "./use-held-names";

export function ResetRow({ id }: UnitProps): ReactNode {
  const { t } = useTranslation();
  const held = useHeldNames(id);
  const [phase, setPhase] = useState<"idle" | "asking" | "resetting">("idle");
  const reset = async (): Promise<void> => {
    setPhase("resetting");
    await resetChannels(id);
    setPhase("idle");
  };
  const warnings = [
    t("reset.warning"),
    held.length > 0 && t("reset.endsHolds", { count: held.length, names: held.join(", ") }),
  ];
  return (
    <>
      <UnitActionRow
        id={id}
        icon="reset"
        tone="danger"
        title={t("reset.title")}
        detail={t("reset.detail")}
        isRunning={phase === "resetting"}
        onPress={() => setPhase("asking")}
      />
      {phase === "asking" && (
        <ConfirmSheet
          title={t("reset.question")}
          text={warnings.filter(Boolean).join("\n\n")}
          confirmLabel={t("reset.confirm")}
          cancelLabel={t("common.cancel")}
          onConfirm={() => void reset()}
          onCancel={() => setPhase("idle")}
        />
      )}
    </>
  );
}
