import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { QueryFallback } from '@/components/ui/QueryFallback';
import { SPACING } from '@/constants/layout';
import type { PagedQuery } from '@/hooks/usePagedQuery';

type PagedListProps<Item> = Pick<
  FlashListProps<Item>,
  'renderItem' | 'ListHeaderComponent' | 'onScroll'
> & {
  query: PagedQuery<unknown>;
  items: Item[];
  emptyState: ReactElement;
  bottomPadding?: number;
};

/** FlashList would otherwise hold the old first row in place and hide a new one above it. */
const SCROLL_ANCHORING = { disabled: true };

export function PagedList<Item extends { id: string; kind?: string }>(props: PagedListProps<Item>) {
  const { query, items, emptyState, bottomPadding = SPACING.lg, ...listProps } = props;
  const isLoaded = query.status === 'success';

  return (
    <FlashList
      {...listProps}
      data={isLoaded ? items : []}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.kind}
      ListEmptyComponent={isLoaded ? emptyState : <QueryFallback query={query} />}
      onEndReached={query.loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom: bottomPadding }}
    />
  );
}
