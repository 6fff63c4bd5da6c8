import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { SvgIcon } from "@/components/ui/svg-icon";
import { Touchable } from "@/components/ui/touchable";
import { Typography } from "@/components/ui/typography";

import { dismissGroup, useResultMessage, type GroupProps } from "./use-result-groups";

type ResultRowProps = GroupProps & {
  /** Shortens the message to this many lines of detail, and offers the whole of it on a tap. */
  short?: { lines: number; onPress(): void };
  accessory?: ReactNode;
};

export function ResultRow({ group, short, accessory }: ResultRowProps): ReactNode {
  const { t } = useTranslation();
  const { tone, title, detail } = useResultMessage(group);
  const text = (
    <View role="alert">
      <Typography variant="small" numberOfLines={short && 2}>
        {title}
      </Typography>
      {detail !== "" && (
        <Typography variant="caption" tone="muted" numberOfLines={short?.lines} selectable={!short}>
          {detail}
        </Typography>
      )}
    </View>
  );
  const textStyle = "min-h-[44px] flex-1 justify-center py-1.5 pl-2";
  return (
    <View testID="result" className="flex-row items-center pl-3">
      <SvgIcon name={group.isSuccess ? "check" : "warning"} tone={tone} />
      {short && !group.isSuccess ? (
        <Touchable
          accessibilityHint={t("result.readHint")}
          onPress={short.onPress}
          className={`${textStyle} active:opacity-60`}
        >
          {text}
        </Touchable>
      ) : (
        <View className={textStyle}>{text}</View>
      )}
      {accessory}
      {/* A success leaves by itself, and a tap meant for its button could then hit a switch. */}
      {group.isSuccess ? (
        <View className="w-3" />
      ) : (
        <IconButton
          bare
          icon="close"
          label={t("common.dismiss")}
          onPress={() => dismissGroup(group)}
        />
      )}
    </View>
  );
}
