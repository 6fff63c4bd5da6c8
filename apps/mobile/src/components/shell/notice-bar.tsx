import { useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "@/components/ui/banner";
import { IconButton } from "@/components/ui/icon-button";
import { clearNotice, useNotice, type NoticeScreen } from "@/state/notice";

/** How the last action on a screen ended. */
export function NoticeBar({ screen }: { screen: NoticeScreen }): ReactNode {
  const { t } = useTranslation();
  const notice = useNotice(screen);
  useFocusEffect(useCallback(() => () => clearNotice(screen), [screen]));
  if (!notice) return null;
  const dismiss = (
    <View className="-my-3 -mr-3">
      <IconButton
        bare
        icon="close"
        label={t("common.dismiss")}
        onPress={() => clearNotice(screen)}
      />
    </View>
  );
  return (
    <View className="px-gutter py-2">
      <Banner
        tone={notice.tone}
        icon={notice.tone === "good" ? "check" : "warning"}
        text={notice.text}
        accessory={dismiss}
      />
    </View>
  );
}
