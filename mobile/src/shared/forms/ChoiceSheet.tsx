import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { ListRow } from '../components/rows';
import { ErrorNotice } from '../feedback/Notice';
import { Sheet } from '../feedback/Sheet';
import { Skeleton } from '../feedback/Skeleton';
import { SearchField } from './TextField';

export interface Choice<Value> {
  value: Value;
  label: string;
  meta?: string;
  icon?: IconName;
}

export interface ChoiceSource<Value> {
  /** Undefined while loading. */
  options: readonly Choice<Value>[] | undefined;
  /** Hands the search to the caller, who then supplies the matching options. */
  search?: { text: string; onChange: (text: string) => void; label?: string; autoFocus?: boolean };
  loadError?: unknown;
  onRetry?: () => unknown;
  emptyText?: string;
}

interface Props<Value> extends ChoiceSource<Value> {
  visible: boolean;
  title: string;
  value?: Value;
  onChoose: (choice: Choice<Value>) => void;
  onClose: () => void;
}

const searchFromCount = 9;

export function ChoiceSheet<Value>({
  visible,
  title,
  options,
  value,
  search,
  loadError,
  onRetry,
  emptyText = 'Nothing matches',
  onChoose,
  onClose,
}: Props<Value>): ReactElement {
  const [filter, setFilter] = useState('');
  const searchable = search !== undefined || (options?.length ?? 0) >= searchFromCount;
  const wanted = filter.trim().toLowerCase();
  const shown = options?.filter(({ label, meta = '' }) =>
    `${label} ${meta}`.toLowerCase().includes(wanted),
  );

  function close(): void {
    setFilter('');
    onClose();
  }

  return (
    <Sheet visible={visible} title={title} onClose={close} scroll={false} tall={searchable}>
      <View style={styles.top}>
        {searchable && (
          <SearchField
            label={search?.label ?? 'Search'}
            value={search?.text ?? filter}
            onChange={search?.onChange ?? setFilter}
            autoFocus={search?.autoFocus}
          />
        )}
        <ErrorNotice error={loadError} onRetry={onRetry} />
        {!shown && !loadError && <Skeleton rows={3} />}
        {shown?.length === 0 && (
          <AppText tone="muted" centred style={styles.empty}>
            {emptyText}
          </AppText>
        )}
      </View>
      <FlatList
        data={shown}
        keyExtractor={choice => String(choice.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            meta={item.meta}
            icon={item.icon}
            accessibilityLabel={
              item.value === value
                ? `${item.label} ${item.meta ?? ''}`.trim() + ', chosen'
                : undefined
            }
            trailing={item.value === value && <Icon name="check" tone="accent" />}
            onPress={() => {
              close();
              onChoose(item);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.lg },
  empty: { paddingVertical: space.xxl },
  list: { paddingBottom: space.md },
});
