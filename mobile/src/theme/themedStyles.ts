import { StyleSheet, useColorScheme } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palette';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? darkPalette : lightPalette;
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
