import { cx } from "class-variance-authority";
import { createContext, use, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./icon-button";
import { ReadOnly } from "./read-only";
import { Typography } from "./typography";

/** Room under the caret for the rest of its field, and for the field's error. */
const CARET_MARGIN = 56;

/** What every page shows above its footer. */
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

type PageProps = HeaderProps & {
  /** Stays in sight, above the keyboard. */
  footer?: ReactNode;
  /** Just above the footer, so that nothing moves under a finger when it appears. */
  notice?: ReactNode;
  /** `list` is for content that scrolls by itself. */
  layout?: "form" | "dense" | "list";
  /** For a form that is saving. It locks the content and the footer. */
  readOnly?: boolean;
  children: ReactNode;
};

export function Page(props: PageProps): ReactNode {
  const { footer, notice, layout = "form", readOnly = false, children, ...header } = props;
  const sharedNotice = use(PageNoticeContext);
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
          {sharedNotice}
          <ReadOnly when={readOnly}>
            {notice}
            {footer && (
              <View className="gap-2 border-t border-hairline px-gutter py-3">{footer}</View>
            )}
          </ReadOnly>
        </View>
      </KeyboardStickyView>
    </View>
  );
}
