import { cx } from "class-variance-authority";
import { createContext, use, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./icon-button";
import { ReadOnly } from "./read-only";
import { Typography } from "./typography";

/** Room under the caret for the rest of its field, and for the field's error. */
const CARET_MARGIN = 56;

/** What every page shows above its footer, where it moves nothing under a finger. */
export const PageNoticeContext = createContext<ReactNode>(null);

type HeaderProps = {
  title: string;
  subtitle?: string;
  /** A page without it is a tab, whose bar already clears the foot of the screen. */
  onBack?: () => void;
  /** A round button opposite the back button. */
  corner?: ReactNode;
};

function Header({ title, subtitle, onBack, corner }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 px-gutter py-2">
      <View className="size-[44px]">
        {onBack && <IconButton icon="back" label={t("common.back")} onPress={onBack} />}
      </View>
      <View className="flex-1">
        <Typography
          role="heading"
          aria-level={1}
          variant="title"
          numberOfLines={2}
          className="text-center"
        >
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="smallValue" tone="muted" numberOfLines={1} className="text-center">
            {subtitle}
          </Typography>
        )}
      </View>
      <View className="size-[44px]">{corner}</View>
    </View>
  );
}

/** It leaves the content some room: it scrolls if it is tall, and gives way to the keyboard. */
function PinnedBanner({ children }: { children: ReactNode }): ReactNode {
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  return (
    <ScrollView style={{ flexGrow: 0, flexShrink: 0, maxHeight: isTyping ? 0 : "40%" }}>
      <View className="gap-2 px-gutter pb-1">{children}</View>
    </ScrollView>
  );
}

type PageProps = HeaderProps & {
  /** Stays in sight, above the keyboard. */
  footer?: ReactNode;
  /** Warnings that stay in sight under the header, however far the content is scrolled. */
  banner?: ReactNode;
  /** `list` is for content that scrolls by itself. */
  layout?: "form" | "dense" | "list";
  /** For a form that is saving. It locks the content and the footer. */
  readOnly?: boolean;
  children: ReactNode;
};

export function Page(props: PageProps): ReactNode {
  const { footer, banner, layout = "form", readOnly = false, children, ...header } = props;
  const notice = use(PageNoticeContext);
  const insets = useSafeAreaInsets();
  const bottomInset = header.onBack ? insets.bottom : 0;
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View
      role="main"
      className="w-full max-w-xl flex-1 self-center"
      style={{ paddingTop: insets.top, paddingBottom: bottomInset }}
    >
      <Header {...header} />
      <ReadOnly when={readOnly}>
        {banner && <PinnedBanner>{banner}</PinnedBanner>}
        {layout === "list" ? (
          <View className="flex-1 px-gutter pt-2">{children}</View>
        ) : (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + CARET_MARGIN}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <View className={cx("grow px-gutter pt-2 pb-4", layout === "form" ? "gap-6" : "gap-2")}>
              {children}
            </View>
          </KeyboardAwareScrollView>
        )}
      </ReadOnly>
      <KeyboardStickyView offset={{ opened: bottomInset }}>
        <View
          testID="page-footer"
          className="bg-ground"
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {notice}
          <ReadOnly when={readOnly}>
            {footer && (
              <View className="gap-2 border-t border-hairline px-gutter py-3">{footer}</View>
            )}
          </ReadOnly>
        </View>
      </KeyboardStickyView>
    </View>
  );
}
