import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ActionResult } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { Banner } from "@/components/ui/banner";
import { Card } from "@/components/ui/card";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Page } from "@/components/ui/page";
import { NO_CORRECTIONS, TextField } from "@/components/ui/text-field";
import { Toggle } from "@/components/ui/toggle";
import { Typography } from "@/components/ui/typography";
import { useUnitId } from "@/components/unit/unit-layout";
import { goBackTo } from "@/lib/navigation";
import { dismissResult } from "@/state/results";
import { deleteUnit, removeUnit } from "@/state/unit-settings";
import { useUnit } from "@/state/units";

import { checkTypedName } from "./typed-name";
import { useHeldNames } from "./use-held-names";

/** It never navigates: the unit's layout closes its screens once the unit is gone. */
export function DeleteScreen(): ReactNode {
  const id = useUnitId();
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  const wouldKeepPin = useUnit(id, (unit) => unit.wouldKeepPin);
  const held = useHeldNames(id);
  const [typed, setTyped] = useState("");
  const [keepsPin, setKeepsPin] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [lastTry, setLastTry] = useState<ActionResult | null>(null);
  const verdict = checkTypedName(typed, name);
  const isConfirmed = verdict === "matches";
  const wasTurnedDown = lastTry?.outcome === "busy" || lastTry?.outcome === "refused";

  const tryToDelete = async (): Promise<void> => {
    if (lastTry) dismissResult(lastTry.id);
    setIsDeleting(true);
    const result = await deleteUnit(id, keepsPin);
    if (result?.outcome !== "cancelled") setLastTry(result);
    setIsDeleting(false);
  };
  const removeAnyway = (): void => {
    if (lastTry) dismissResult(lastTry.id);
    removeUnit(id);
  };
  const footer = (
    <>
      <ActionButton
        variant="destructive"
        label={t(wasTurnedDown ? "common.tryAgain" : "delete.title")}
        busy={isDeleting}
        disabled={!isConfirmed}
        onPress={() => void tryToDelete()}
      />
      {wasTurnedDown && (
        <>
          <ActionButton
            variant="secondary"
            label={t("delete.removeAnyway")}
            disabled={!isConfirmed || isDeleting}
            onPress={removeAnyway}
          />
          <Typography variant="caption" tone="muted" className="text-center">
            {t("delete.removeAnywayHint")}
          </Typography>
        </>
      )}
    </>
  );
  return (
    <Page
      title={t("delete.title")}
      subtitle={name}
      onBack={() => goBackTo(`/unit/${id}/settings`)}
      footer={footer}
      readOnly={isDeleting}
    >
      {held.length > 0 && (
        <Banner
          tone="warning"
          text={t("delete.losesHolds", { count: held.length, names: held.join(", ") })}
        />
      )}
      <Card>
        <Toggle asRow label={t("delete.keepPin")} on={keepsPin} onChange={setKeepsPin} />
      </Card>
      {keepsPin ? (
        <Banner tone="muted" icon="info" text={t("delete.changesNothing")} />
      ) : wouldKeepPin ? (
        <Banner tone="warning" icon="wifiOff" text={t("delete.unreachable")} />
      ) : (
        <Banner tone="danger" text={t("delete.warning")} />
      )}
      <Typography variant="small" tone="muted">
        {t("delete.explanation")} {!keepsPin && !wouldKeepPin && t("delete.ifUnreachable")}
      </Typography>
      <TextField
        {...NO_CORRECTIONS}
        label={t("delete.typeName", { name })}
        value={typed}
        error={verdict === "differs" ? t("delete.otherName") : null}
        onChangeText={setTyped}
      />
      {isDeleting && <LeaveGuard enabled variant="deleting" />}
    </Page>
  );
}
