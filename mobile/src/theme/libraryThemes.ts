import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Palette } from './palette';

export function paperTheme(palette: Palette): MD3Theme {
  const base = palette.dark ? MD3DarkTheme : MD3LightTheme;
  const { accent, danger } = palette.tones;
  return {
    ...base,
    roundness: 2.5,
    colors: {
      ...base.colors,
      primary: accent.solid,
      onPrimary: palette.onSolid,
      primaryContainer: accent.fill,
      onPrimaryContainer: accent.ink,
      secondaryContainer: accent.fill,
      onSecondaryContainer: accent.ink,
      background: palette.page,
      onBackground: palette.ink,
      surface: palette.card,
      onSurface: palette.ink,
      surfaceVariant: palette.well,
      onSurfaceVariant: palette.muted,
      outline: palette.fieldEdge,
      outlineVariant: palette.edge,
      error: danger.ink,
      backdrop: palette.scrim,
      inverseSurface: palette.ink,
      inverseOnSurface: palette.card,
    },
  };
}

export function navigationTheme(palette: Palette): Theme {
  return {
    ...(palette.dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: palette.accent,
      background: palette.page,
      card: palette.card,
      text: palette.ink,
      border: palette.edge,
      notification: palette.tones.accent.solid,
    },
  };
}
