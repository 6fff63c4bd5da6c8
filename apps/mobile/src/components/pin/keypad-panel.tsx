import type { ReactNode } from "react";
import { View } from "react-native";

import { Placard } from "@/components/ui/placard";

type KeypadPanelProps = { title: string; text: string; children: ReactNode };

/** A keypad that fills a page, at its foot where the thumb is. */
export function KeypadPanel({ title, text, children }: KeypadPanelProps): ReactNode {
  return (
    <View className="grow">
      <Placard glyph="keypad" title={title} text={text} />
      {children}
    </View>
  );
}
