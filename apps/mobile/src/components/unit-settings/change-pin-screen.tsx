import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NewPinEntry } from "@/components/pin/new-pin-entry";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Page } from "@/components/ui/page";
import { useUnitId } from "@/components/unit/unit-layout";
import { goBackTo } from "@/lib/navigation";
import { changePin } from "@/state/unit-actions";
import { useUnit } from "@/state/units";

export function ChangePinScreen(): ReactNode {
  const id = useUnitId();
  const { t } = useTranslation();
  const name = useUnit(id, (unit) => unit.record.name);
  const [phase, setPhase] = useState<"choosing" | "changing" | "over">("choosing");
  const back = (): void => goBackTo(`/unit/${id}/settings`);
  const change = async (newPin: string): Promise<void> => {
    setPhase("changing");
    await changePin(id, newPin);
    setPhase("over");
  };
  return (
    <Page
      title={t("changePin.title")}
      subtitle={name}
      onBack={back}
      readOnly={phase !== "choosing"}
    >
      <NewPinEntry busy={phase !== "choosing"} onChosen={(pin) => void change(pin)} />
      <LeaveGuard
        variant="saving"
        enabled={phase === "changing"}
        leave={phase === "over" ? back : null}
      />
    </Page>
  );
}
