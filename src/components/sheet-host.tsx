import { omit } from 'es-toolkit/object';
import { useIsFocused, useNavigation } from 'expo-router';
import {
  createContext,
  type Dispatch,
  Fragment,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
} from 'react';

import { Box } from './primitives';
import { TouchBlocker } from './touch-blocker';

type SheetById = Record<string, ReactNode>;

const SetSheetsContext = createContext<Dispatch<SetStateAction<SheetById>> | null>(null);

/** iOS's swipe would remove the screen from under an open sheet. */
function useSwipeBackLock(isLocked: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isLocked) {
      return undefined;
    }
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation, isLocked]);
}

/**
 * Draws the sheets of one stack screen above it and above its tab bar. Sheets are ordinary views:
 * iOS cannot present a native `Modal` while another one is being dismissed.
 */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetById, setSheetById] = useState<SheetById>({});
  const isFocused = useIsFocused();
  const sheets = Object.entries(sheetById);
  useSwipeBackLock(sheets.length > 0);
  return (
    <SetSheetsContext value={setSheetById}>
      <Box flex={1} collapsable={false} aria-hidden={sheets.length > 0}>
        {children}
      </Box>
      {sheets.map(([id, sheet]) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
      {isFocused && <TouchBlocker key={Object.keys(sheetById).join()} />}
    </SetSheetsContext>
  );
}

/** Renders `children` in the nearest `SheetHost`. */
export function SheetPortal({ children }: { children: ReactNode }): null {
  const id = useId();
  const setSheetById = use(SetSheetsContext);
  if (!setSheetById) {
    throw new Error('SheetPortal requires a SheetHost ancestor');
  }
  useLayoutEffect(() => {
    setSheetById((sheetById) => ({ ...sheetById, [id]: children }));
    return () => setSheetById((sheetById) => omit(sheetById, [id]));
  }, [id, children, setSheetById]);
  return null;
}
