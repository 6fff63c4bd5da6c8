import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { SvgIcon } from "@/components/ui/svg-icon";
import { Touchable } from "@/components/ui/touchable";
import { Typography } from "@/components/ui/typography";

const TABS = [
  { route: "index", icon: "units", label: "devices.title" },
  { route: "settings", icon: "preferences", label: "appSettings.title" },
] as const;

/** Our own, because the stock bar has a fixed height that cuts off large text. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-hairline"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ route, icon, label }) => {
        const isSelected = state.routes[state.index]?.name === route;
        const tone = isSelected ? "ink" : "muted";
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route)}
            className="flex-1 items-center gap-0.5 py-1.5 active:opacity-60"
          >
            <View className={isSelected ? "rounded-full bg-selected px-5 py-1" : "px-5 py-1"}>
              <SvgIcon name={icon} tone={tone} size={20} />
            </View>
            <Typography variant="caption" tone={tone}>
              {t(label)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
