import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MAX_UNIT_NAME_LENGTH } from "@relay-control/unit-client";

import { Announcement } from "@/components/ui/announcement";
import { isNameTaken } from "@/state/setup";

import { NameField } from "./name-field";

type UnitNameFieldProps = {
  /** Null for a unit that is not saved yet. */
  unitId: string | null;
  value: string;
  /** The phone could not store the name. */
  wasRefused: boolean;
  onChange(name: string): void;
  onSubmit?: () => void;
};

/** A name that another unit has is allowed, with a warning: the two would look alike everywhere. */
export function UnitNameField({ unitId, wasRefused, ...field }: UnitNameFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <NameField
        {...field}
        selectsOnFocus
        label={t("name.unit")}
        maxLength={MAX_UNIT_NAME_LENGTH}
        otherError={wasRefused ? t("common.notStored") : null}
      />
      {isNameTaken(field.value, unitId) && (
        <Announcement variant="small" tone="warning">
          {t("name.taken")}
        </Announcement>
      )}
    </View>
  );
}
