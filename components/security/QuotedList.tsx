import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactNode } from 'react';
import { useVisibleQuoteFeed } from '@/hooks/useQuotes';
import { ListBody } from '../ui/ListBody';

interface QuotedListProps<Item> extends FlashListProps<Item> {
  data: readonly Item[];
  getSecurityId: (item: Item) => string;
  /** Quotes that stay live even when their rows are off screen. */
  pinnedIds?: readonly string[];
  /** The list scrolls back to its start whenever this changes. */
  scrollResetKey?: string;
}

/** A virtualised list that keeps the quotes of the rows around the viewport live. */
export function QuotedList<Item>({
  getSecurityId,
  pinnedIds = [],
  scrollResetKey,
  ...listProps
}: QuotedListProps<Item>): ReactNode {
  const setFirstVisibleIndex = useVisibleQuoteFeed(listProps.data.map(getSecurityId), pinnedIds);
  const listRef = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (scrollResetKey) listRef.current?.scrollToTop();
  }, [scrollResetKey]);
  return (
    <ListBody
      ref={listRef}
      keyExtractor={getSecurityId}
      {...listProps}
      onViewableItemsChanged={({ viewableItems }) =>
        setFirstVisibleIndex(viewableItems[0]?.index ?? 0)
      }
    />
  );
}
