import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  FlatList,
  Platform,
  RefreshControl,
  StyleSheet,
  View,
} from 'react-native';
import { readableColumn, space, usePalette } from '../../theme';
import { ErrorNotice } from '../feedback/Notice';
import { Skeleton } from '../feedback/Skeleton';
import { EmptyView, ErrorView, type EmptyViewProps } from '../feedback/states';
import { usePullToRefresh } from '../hooks/usePullToRefresh';

interface Props<Item> {
  /** Undefined until the first page has come. */
  items: readonly Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  keyOf: (item: Item) => string;
  empty: EmptyViewProps;
  error?: unknown;
  /** Pull to refresh, and the retry button. */
  onRefresh?: () => unknown;
  /** Asks for the next page. Leave it out when there is none. */
  onMore?: () => unknown;
  loadingMore?: boolean;
  header?: ReactElement | null;
}

/** Not a `gap`: when the list's scroll position falls between two cells, it mounts every row above. */
const Spacer = (): ReactElement => <View style={styles.spacer} />;

export function PagedList<Item>({
  items,
  renderItem,
  keyOf,
  empty,
  error,
  onRefresh,
  onMore,
  loadingMore,
  header,
}: Props<Item>): ReactElement {
  const palette = usePalette();
  const refresh = usePullToRefresh(onRefresh);
  const whenNone = error ? (
    <ErrorView error={error} onRetry={onRefresh} />
  ) : items ? (
    <EmptyView {...empty} />
  ) : (
    <Skeleton />
  );
  const stale = Boolean(error && items?.length);

  return (
    <FlatList
      // A keyboard must be able to scroll a list of plain cards.
      tabIndex={Platform.OS === 'web' ? 0 : undefined}
      data={items}
      renderItem={({ item, index }) => renderItem(item, index)}
      keyExtractor={keyOf}
      ItemSeparatorComponent={Spacer}
      ListFooterComponentStyle={styles.footer}
      ListHeaderComponent={
        header || stale ? (
          <>
            {stale && <ErrorNotice error={error} onRetry={onRefresh} />}
            {header}
          </>
        ) : null
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={whenNone}
      ListFooterComponent={
        loadingMore ? <ActivityIndicator aria-label="Loading more" color={palette.accent} /> : null
      }
      onEndReached={onMore && !loadingMore ? () => onMore() : undefined}
      onEndReachedThreshold={1}
      refreshControl={refresh && <RefreshControl {...refresh} />}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={7}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...readableColumn, flexGrow: 1, padding: space.lg },
  header: { gap: space.md, paddingBottom: space.sm },
  spacer: { height: space.sm },
  footer: { paddingTop: space.sm },
});
