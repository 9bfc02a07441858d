import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { darkPalette, lightPalette, PaletteContext, paperTheme } from '../../theme';

export function Appearance({ children }: { children: ReactNode }): ReactElement {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  const theme = useMemo(() => paperTheme(palette), [palette]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PaletteContext value={palette}>
        <PaperProvider theme={theme}>
          <StatusBar barStyle={palette.dark ? 'light-content' : 'dark-content'} />
          <View style={[styles.page, { backgroundColor: palette.page }]}>{children}</View>
        </PaperProvider>
      </PaletteContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 } });
