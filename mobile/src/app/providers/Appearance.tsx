import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { paperTheme, themedStyles, usePalette } from '../../theme';

export function Appearance({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const theme = useMemo(() => paperTheme(palette), [palette]);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PaperProvider theme={theme}>
        <StatusBar barStyle={palette.dark ? 'light-content' : 'dark-content'} />
        <View style={styles.page}>{children}</View>
      </PaperProvider>
    </SafeAreaProvider>
  );
}

const useStyles = themedStyles(palette => ({ page: { flex: 1, backgroundColor: palette.page } }));
