import type { ReactNode } from "react";
import { View } from "react-native";

import { EmptyState } from "@/components/ui/empty-state";
import { useIsShortScreen } from "@/hooks/use-is-short-screen";

type KeypadPanelProps = { title: string; text: string; children: ReactNode };

/** A keypad that fills a page, at its foot where the thumb is. */
export function KeypadPanel({ title, text, children }: KeypadPanelProps): ReactNode {
  const isShort = useIsShortScreen();
  return (
    <View className="grow">
      <EmptyState compact={isShort} icon="keypad" title={title} text={text} />
      {children}
    </View>
  );
}
