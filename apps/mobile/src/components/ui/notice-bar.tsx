import { useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { clearNotice, useNotice, type NoticeScreen } from "@/state/notice";

import { Banner } from "./banner";
import { RoundButton } from "./round-button";

/** How the last action on a screen ended. It sits at the foot, so that nothing moves under a finger. */
export function NoticeBar({ screen }: { screen: NoticeScreen }): ReactNode {
  const { t } = useTranslation();
  const notice = useNotice(screen);
  useFocusEffect(useCallback(() => () => clearNotice(screen), [screen]));
  if (!notice) return null;
  const dismiss = (
    <View className="-my-3 -mr-3">
      <RoundButton
        bare
        glyph="close"
        label={t("common.dismiss")}
        onPress={() => clearNotice(screen)}
      />
    </View>
  );
  return (
    <View className="px-gutter py-2">
      <Banner
        tone={notice.tone}
        glyph={notice.tone === "good" ? "check" : "warning"}
        text={notice.text}
        accessory={dismiss}
      />
    </View>
  );
}
