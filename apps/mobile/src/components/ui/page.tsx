import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { twJoin } from "tailwind-merge";

import type { NoticeScreen } from "@/state/notice";

import { NoticeBar } from "./notice-bar";
import { RoundButton } from "./round-button";
import { Words } from "./words";

type PageProps = {
  title: string;
  subtitle?: string;
  /** A page without it is a tab, whose bar already clears the foot of the screen. */
  onBack?: () => void;
  /** A round button opposite the back button. */
  corner?: ReactNode;
  /** Stays in sight, above the keyboard. */
  footer?: ReactNode;
  notices?: NoticeScreen;
  /** `list` is for content that scrolls by itself. */
  layout?: "form" | "dense" | "list";
  children: ReactNode;
};

export function Page(props: PageProps): ReactNode {
  const { title, subtitle, onBack, corner, footer, notices, layout = "form", children } = props;
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <View
        role="main"
        className="w-full max-w-xl flex-1 self-center"
        style={{ paddingTop: insets.top, paddingBottom: onBack ? insets.bottom : 0 }}
      >
        <View className="flex-row items-center gap-2 px-gutter py-2">
          <View className="size-[44px]">
            {onBack && <RoundButton glyph="back" label={t("common.back")} onPress={onBack} />}
          </View>
          <View className="flex-1">
            <Words
              role="heading"
              aria-level={1}
              kind="title"
              numberOfLines={2}
              className="text-center"
            >
              {title}
            </Words>
            {subtitle !== undefined && (
              <Words kind="smallValue" tone="muted" numberOfLines={1} className="text-center">
                {subtitle}
              </Words>
            )}
          </View>
          <View className="size-[44px]">{corner}</View>
        </View>
        {layout === "list" ? (
          <View className="flex-1 px-gutter pt-2">{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
            <View
              className={twJoin("grow px-gutter pt-2 pb-4", layout === "form" ? "gap-6" : "gap-2")}
            >
              {children}
            </View>
          </ScrollView>
        )}
        {notices && <NoticeBar screen={notices} />}
        {footer && <View className="gap-2 border-t border-hairline px-gutter py-3">{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}
