import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_UNIT_NAME_LENGTH, validateName, tidyName } from "@relay-control/unit-client";

import { ActionButton } from "@/components/ui/action-button";
import { LeaveGuard } from "@/components/ui/leave-guard";
import { Page } from "@/components/ui/page";
import { goBack } from "@/lib/navigation";

import { NameField } from "./name-field";

type UnitNameFormProps = {
  title: string;
  subtitle: string;
  initialName: string;
  /** Setup loses more than the name on leaving. */
  isSetup?: boolean;
  /** Stores the name, or throws. Returns how to leave the screen. */
  save(name: string): () => void;
  children?: ReactNode;
};

export function UnitNameForm(props: UnitNameFormProps): ReactNode {
  const { title, subtitle, initialName, isSetup = false, save, children } = props;
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const [storeError, setStoreError] = useState<string | null>(null);
  const [leave, setLeave] = useState<(() => void) | null>(null);
  const canSave = validateName(name, MAX_UNIT_NAME_LENGTH) === null && leave === null;

  const submit = (): void => {
    if (!canSave) return;
    try {
      const next = save(name);
      setLeave(() => next);
    } catch {
      setStoreError(t("common.notStored"));
    }
  };
  return (
    <Page
      title={title}
      subtitle={subtitle}
      onBack={goBack}
      readOnly={leave !== null}
      footer={<ActionButton label={t("common.save")} disabled={!canSave} onPress={submit} />}
    >
      <NameField
        label={t("name.unit")}
        value={name}
        maxLength={MAX_UNIT_NAME_LENGTH}
        otherError={storeError}
        onChange={setName}
        onSubmit={submit}
      />
      {children}
      <LeaveGuard
        variant={isSetup ? "setup" : "edits"}
        enabled={isSetup || tidyName(name) !== initialName}
        leave={leave}
      />
    </Page>
  );
}
