import { createContext, use, type ReactNode } from "react";

const ReadOnlyContext = createContext(false);

export function useIsReadOnly(): boolean {
  return use(ReadOnlyContext);
}

/** While `when` holds, no control inside takes a touch, a key or a screen reader's action. */
export function ReadOnly({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  const isInherited = useIsReadOnly();
  return <ReadOnlyContext value={when || isInherited}>{children}</ReadOnlyContext>;
}
