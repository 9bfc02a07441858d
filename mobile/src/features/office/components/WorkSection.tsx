import type { ReactElement, ReactNode } from 'react';
import { Fragment } from 'react';
import type { Listed } from '../../../services/api';
import { ActionButton, AppText, Column, ErrorNotice, Section, Skeleton } from '../../../shared';

interface Props<Item> {
  title: string;
  list: Listed<Item>;
  /** Said when the list is empty. */
  none: string;
  action?: ReactNode;
  children: (item: Item) => ReactElement;
}

/** A paged list of tickets or visits inside a scrolling page. */
export function WorkSection<Item extends { id: string }>({
  title,
  list,
  none,
  action,
  children,
}: Props<Item>): ReactElement {
  const { items, loading, hasMore, loadingMore } = list;
  const error = list.error ?? list.stale;
  return (
    <Section title={title} action={action}>
      <Column gap="sm">
        <ErrorNotice error={error} onRetry={list.refresh} />
        {loading && <Skeleton rows={1} />}
        {!loading && !error && items.length === 0 && <AppText variant="meta">{none}</AppText>}
        {items.map(item => (
          <Fragment key={item.id}>{children(item)}</Fragment>
        ))}
        {hasMore && (
          <ActionButton kind="plain" label="Show more" busy={loadingMore} onPress={list.loadMore} />
        )}
      </Column>
    </Section>
  );
}
