import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { lightPalette, type Palette } from './palette';

/** One subscription to the phone's colour scheme serves every text and icon. */
export const PaletteContext = createContext<Palette>(lightPalette);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Makes a hook that returns a style sheet for the current palette, built once for each. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  describe: (palette: Palette) => Sheet,
): () => Sheet {
  const sheets = new Map<Palette, Sheet>();
  return function useStyles(): Sheet {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(describe(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
