import { cx } from "class-variance-authority";
import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmRow } from "@/components/ui/confirm-row";
import { Sheet } from "@/components/ui/sheet";
import { Touchable } from "@/components/ui/touchable";
import { Typography } from "@/components/ui/typography";
import { TONE_BORDER } from "@/constants/tones";

import { ResultRow } from "./result-row";
import { dismissGroup, useResultGroups, type ResultGroup } from "./use-result-groups";

/** The rest are a tap away, so that results never crowd out the page. */
const MOST_ROWS = 2;

type GroupsProps = { groups: ResultGroup[] };

function ResultSheet({ groups, onClose }: GroupsProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t("result.title")} onDismiss={onClose}>
      <View className="-mx-3 gap-1">
        {groups.map((group) => (
          <ResultRow key={group.id} group={group} />
        ))}
      </View>
      <ConfirmRow
        label={t("result.dismissAll")}
        onPress={() => groups.forEach(dismissGroup)}
        onCancel={onClose}
      />
    </Sheet>
  );
}

function Results({ groups }: GroupsProps): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const failures = groups.filter(({ isSuccess }) => !isSuccess);
  const successes = groups.filter(({ isSuccess }) => isSuccess);
  // The bar grows upwards, so successes come and go on top and move no failure's button.
  const shownFailures = failures.slice(0, MOST_ROWS);
  const shown = [...successes.slice(0, Math.max(1, MOST_ROWS - failures.length)), ...shownFailures];
  const hiddenCount = failures.length - shownFailures.length;
  const border = TONE_BORDER[failures.length > 0 ? "warning" : "good"];
  return (
    <View testID="results" className={cx("mx-gutter my-2 rounded-card border bg-card", border)}>
      {shown.map((group) => (
        <ResultRow
          key={group.id}
          group={group}
          short={{ lines: failures.length > 1 ? 1 : 3, onPress: openSheet }}
        />
      ))}
      {hiddenCount > 0 && (
        <Touchable
          role="button"
          onPress={openSheet}
          className="min-h-[44px] justify-center border-t border-hairline active:bg-pressed"
        >
          <Typography variant="small" className="text-center">
            {t("result.more", { count: hiddenCount })}
          </Typography>
        </Touchable>
      )}
      {isSheetOpen && <ResultSheet groups={groups} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

/** How actions ended, on any unit. It takes room at the foot of the page in front, and covers none. */
export function ResultBar(): ReactNode {
  const groups = useResultGroups().filter(({ isEvident }) => !isEvident);
  return useIsFocused() && groups.length > 0 && <Results groups={groups} />;
}
