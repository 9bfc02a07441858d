export { navigationTheme, paperTheme } from './libraryThemes';
export { darkPalette, lightPalette, type Palette, type Tone } from './palette';
export { corner, readableColumn, space, touchTarget, typeScale } from './scales';
export { PaletteContext, themedStyles, usePalette } from './themedStyles';
