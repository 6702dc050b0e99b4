import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useContext, useEffect, useEffectEvent, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { CardListCell } from './CardListCell';
import { buildCardListEntries, type CardListEntry, type ListSection } from './cardListEntries';
import { ContentInsetContext } from './ContentInsetContext';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorState } from './ErrorState';
import { FAB_CLEARANCE } from './Fab';
import type { QueryStatus } from './QueryState';
import { ListSkeleton } from './Skeleton';

interface ListQuery extends Omit<QueryStatus, 'data'> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  fetchNextPage?: () => unknown;
}

interface CardListProps<Item> {
  /** Undefined while the first page loads. */
  items: readonly Item[] | undefined;
  getKey: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  getSection?: (item: Item) => ListSection;
  /** Supplies the error state and, for an infinite query, paging. */
  query?: ListQuery;
  empty?: EmptyStateProps;
  /** A search or filter is active, so an empty list shows "No results" instead of `empty`. */
  isFiltered?: boolean;
  header?: ReactNode;
  footer?: ReactNode;
  hasFab?: boolean;
  /** Each new object scrolls the row with that key into view. */
  revealedItem?: { key: string } | null;
}

export function CardList<Item>({
  items,
  getKey,
  renderItem,
  getSection,
  query,
  empty,
  isFiltered = false,
  header,
  footer,
  hasFab = false,
  revealedItem,
}: CardListProps<Item>) {
  const { t } = useTranslation();
  const entries = useMemo(
    () => buildCardListEntries(items ?? [], getKey, getSection),
    [items, getKey, getSection],
  );

  const paddingBottom = useContext(ContentInsetContext) + (hasFab ? FAB_CLEARANCE : spacing.lg);
  const list = useRef<FlashListRef<CardListEntry<Item>>>(null);
  const scrollToKey = useEffectEvent((key: string) => {
    const index = entries.findIndex(entry => entry.key === key);
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.5, animated: true });
  });

  useEffect(() => {
    if (revealedItem) scrollToKey(revealedItem.key);
  }, [revealedItem]);

  function renderStatus(): ReactNode {
    if (query?.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
    if (!items) return <ListSkeleton />;
    if (items.length > 0) return query?.hasNextPage && <ListSkeleton rowCount={1} />;
    if (!isFiltered) return empty && <EmptyState {...empty} />;
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('states.noResultsTitle')}
        message={t('states.noResultsMessage')}
      />
    );
  }

  function fetchNextPage() {
    if (query?.hasNextPage && !query.isFetching) query.fetchNextPage?.();
  }

  return (
    <FlashList
      ref={list}
      data={entries}
      keyExtractor={entry => entry.key}
      getItemType={entry => entry.type}
      renderItem={({ item }) => <CardListCell entry={item} renderItem={renderItem} />}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      // New rows arrive at the top and must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListFooterComponent={
        <View style={[styles.footer, entries.length > 0 && styles.footerAfterRows]}>
          {renderStatus()}
          {footer}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md },
  footerAfterRows: { paddingTop: spacing.md },
});
