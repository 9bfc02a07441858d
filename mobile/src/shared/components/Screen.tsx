import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { readableColumn, space, themedStyles } from '../../theme';
import { usePullToRefresh } from '../hooks/usePullToRefresh';
import { ScreenPlaceContext } from '../navigation/screenPlace';
import { IconAction } from './ActionButton';
import { AppText } from './AppText';

interface Props {
  /** Defaults to the title in the feature's screen list. */
  title?: string;
  /** Controls at the end of the title bar. */
  actions?: ReactNode;
  /** Takes the place of the title bar, and must clear the status bar itself. */
  header?: ReactNode;
  /** Search and filters, fixed under the title bar. */
  top?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the child scrolls by itself, as a `PagedList` does. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export function Screen({
  title,
  actions,
  header,
  top,
  footer,
  scroll = true,
  onRefresh,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const place = useContext(ScreenPlaceContext);
  const refresh = usePullToRefresh(onRefresh);
  const edges = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: place.aboveTabs ? 0 : insets.bottom,
  };

  return (
    // Padding on Android too: an edge-to-edge window is not resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View style={[styles.fill, footer ? styles.underFooter : null, edges]}>
        {header ?? (
          <View style={[styles.bar, { paddingTop: insets.top }]}>
            <View style={[styles.titleRow, place.goBack && styles.withBack]}>
              {place.goBack && <IconAction icon="arrow-left" label="Back" onPress={place.goBack} />}
              <AppText
                role="heading"
                variant={place.goBack ? 'subtitle' : 'title'}
                numberOfLines={2}
                maxFontSizeMultiplier={1.5}
                style={styles.fill}
              >
                {title ?? place.title}
              </AppText>
              {actions}
            </View>
            {top ? <View style={styles.top}>{top}</View> : null}
          </View>
        )}
        {scroll ? (
          <ScrollView
            // A keyboard must be able to scroll a page that holds no control.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            style={styles.page}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            refreshControl={refresh && <RefreshControl {...refresh} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.page}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footerBar}>
            <View style={styles.footer}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  underFooter: { backgroundColor: palette.card },
  bar: { backgroundColor: palette.card, borderBottomWidth: 1, borderBottomColor: palette.edge },
  titleRow: {
    ...readableColumn,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  withBack: { paddingLeft: space.xs },
  top: { ...readableColumn, gap: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
  content: { ...readableColumn, flexGrow: 1, gap: space.md, padding: space.lg },
  footerBar: { borderTopWidth: 1, borderTopColor: palette.edge },
  footer: {
    ...readableColumn,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
}));
