import { cx } from "class-variance-authority";
import { useIsFocused } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionButton } from "@/components/ui/action-button";
import { Badge } from "@/components/ui/badge";
import { Sheet } from "@/components/ui/sheet";
import { Touchable } from "@/components/ui/touchable";
import { TONE_BORDER } from "@/constants/tones";
import { resultTone, worstTone } from "@/lib/result-text";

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
      <View className="flex-row flex-wrap gap-2">
        <ActionButton
          variant="secondary"
          className="grow basis-32"
          label={t("result.dismissAll")}
          onPress={() => groups.forEach(dismissGroup)}
        />
        <ActionButton className="grow basis-32" label={t("common.done")} onPress={onClose} />
      </View>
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
  const tones = groups.flatMap(({ results }) => results.map(resultTone));
  const border = TONE_BORDER[worstTone(tones)];
  const moreButton = hiddenCount > 0 && (
    <Touchable
      role="button"
      aria-label={t("result.more", { count: hiddenCount })}
      onPress={openSheet}
      className="min-h-[44px] min-w-[44px] items-center justify-center active:opacity-60"
    >
      <Badge tone="ink" label={`+${hiddenCount}`} />
    </Touchable>
  );
  return (
    <View testID="results" className={cx("mx-gutter my-2 rounded-card border bg-card", border)}>
      {shown.map((group) => (
        <ResultRow
          key={group.id}
          group={group}
          short={{ lines: failures.length > 1 ? 1 : 3, onPress: openSheet }}
          accessory={group === shown.at(-1) && moreButton}
        />
      ))}
      {isSheetOpen && <ResultSheet groups={groups} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

/** How actions ended, on any unit. It takes room at the foot of the page in front, and covers none. */
export function ResultBar(): ReactNode {
  const groups = useResultGroups().filter(({ isEvident }) => !isEvident);
  return useIsFocused() && groups.length > 0 && <Results groups={groups} />;
}
