import { Portal } from "@rn-primitives/portal";
import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from "react";
import { Keyboard, View } from "react-native";

import { useDoubleTapGuard } from "./double-tap-guard";
import { SHEET_SLIDE, SheetView, type SheetProps } from "./sheet-view";

type Sheets = Record<string, SheetProps & { isOpen: boolean }>;

const SetSheetsContext = createContext<Dispatch<SetStateAction<Sheets>>>(() => {});

function withoutClosed(sheets: Sheets): Sheets {
  return Object.fromEntries(Object.entries(sheets).filter(([, sheet]) => sheet.isOpen));
}

/** Draws the sheets, each until it has slid away, and keeps focus inside an open one. */
export function SheetProvider({ children }: { children: ReactNode }): ReactNode {
  const [sheets, setSheets] = useState<Sheets>({});
  const isCovered = Object.values(sheets).some((sheet) => sheet.isOpen);
  const closingCount = Object.values(sheets).filter((sheet) => !sheet.isOpen).length;

  useEffect(() => {
    if (closingCount === 0) return;
    const timer = setTimeout(() => setSheets(withoutClosed), SHEET_SLIDE.duration);
    return () => clearTimeout(timer);
  }, [closingCount]);

  return (
    <SetSheetsContext value={setSheets}>
      <View
        aria-hidden={isCovered}
        {...{ inert: isCovered }}
        collapsable={false}
        className="flex-1 bg-ground"
      >
        {children}
      </View>
      {Object.entries(sheets).map(([id, sheet]) => (
        <Portal key={id} name={id}>
          <SheetView key={id} {...sheet} />
        </Portal>
      ))}
    </SetSheetsContext>
  );
}

/**
 * The one sheet. It is open for as long as it is rendered, which avoids the library's modal and
 * its `present` that stays dead after an early `dismiss`. Its children are drawn at the root, so
 * they see none of their screen's contexts.
 */
export function Sheet(props: SheetProps): ReactNode {
  const id = useId();
  const setSheets = use(SetSheetsContext);
  const guard = useDoubleTapGuard();

  useEffect(() => {
    setSheets((sheets) => ({ ...sheets, [id]: { ...props, isOpen: true } }));
    return () => setSheets((sheets) => ({ ...sheets, [id]: { ...props, isOpen: false } }));
  }, [id, props, setSheets]);
  useEffect(() => {
    Keyboard.dismiss();
    // A switch lets a second tap through, but not onto a sheet that the first one opened.
    guard.blockSecondTap();
  }, [guard]);

  return null;
}
