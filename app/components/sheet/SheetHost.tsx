import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useReducer,
  type Dispatch,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { sharedStyles } from 'app/theme/sharedStyles';

const SheetCountContext = createContext<Dispatch<number> | null>(null);

/** Draws open sheets above children, and hides children from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, addToSheetCount] = useReducer(
    (count: number, step: number) => count + step,
    0,
  );
  return (
    <SheetCountContext value={addToSheetCount}>
      <PortalProvider>
        <View aria-hidden={sheetCount > 0} collapsable={false} style={sharedStyles.fill}>
          {children}
        </View>
      </PortalProvider>
    </SheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const addToSheetCount = useContext(SheetCountContext);
  if (!addToSheetCount) throw new Error('Sheet must be rendered inside SheetHost');
  useEffect(() => {
    addToSheetCount(1);
    return () => addToSheetCount(-1);
  }, [addToSheetCount]);
}
