import { createContext, useContext } from 'react';

import { colors, type Palette } from './colors';

/** Night mode provides nightPalette; every other screen uses the default. */
export const PaletteContext = createContext<Palette>(colors);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
