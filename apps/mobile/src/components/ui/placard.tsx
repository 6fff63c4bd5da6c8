import type { ReactNode } from "react";
import { View } from "react-native";

import { Announcement } from "./announcement";
import { Glyph, type GlyphName } from "./glyph";
import { Spinner } from "./spinner";
import { Words } from "./words";

type PlacardProps = {
  /** Without one it shows a spinner. */
  glyph?: GlyphName;
  title: string;
  text?: string;
  /** What to do next. */
  children?: ReactNode;
};

/** An empty, waiting or failed state, in the middle of the screen. */
export function Placard({ glyph, title, text, children }: PlacardProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-4 px-2 py-8">
      <View className="size-14 items-center justify-center rounded-full border border-hairline bg-card">
        {glyph ? <Glyph name={glyph} size={24} /> : <Spinner />}
      </View>
      <View className="gap-2 self-stretch">
        <Announcement kind="title" className="text-center">
          {title}
        </Announcement>
        {text !== undefined && (
          <Words tone="muted" className="text-center">
            {text}
          </Words>
        )}
      </View>
      {children && <View className="gap-2 self-stretch pt-2">{children}</View>}
    </View>
  );
}
