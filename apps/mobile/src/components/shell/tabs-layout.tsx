import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Glyph } from "@/components/ui/glyph";
import { Words } from "@/components/ui/words";

const TABS = [
  { route: "index", glyph: "units", label: "devices.title" },
  { route: "settings", glyph: "preferences", label: "appSettings.title" },
] as const;

/** Our own, because the stock bar has a fixed height that cuts off large text. */
function TabStrip({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-hairline"
      style={{ paddingBottom: insets.bottom }}
    >
      {TABS.map(({ route, glyph, label }) => {
        const isSelected = state.routes[state.index]?.name === route;
        const tone = isSelected ? "ink" : "muted";
        return (
          <Pressable
            key={route}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route)}
            className="flex-1 items-center gap-0.5 py-1.5 active:opacity-60"
          >
            <View className={isSelected ? "rounded-full bg-selected px-5 py-1" : "px-5 py-1"}>
              <Glyph name={glyph} tone={tone} size={20} />
            </View>
            <Words kind="caption" tone={tone}>
              {t(label)}
            </Words>
          </Pressable>
        );
      })}
    </View>
  );
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabStrip {...props} />} />
  );
}
