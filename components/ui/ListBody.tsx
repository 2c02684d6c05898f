import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import type { ReactNode, Ref } from 'react';
import { Freeze } from 'react-freeze';
import { Platform } from 'react-native';
import { useHasPainted } from '@/hooks/useHasPainted';
import { layout } from './layout';

const DRAW_DISTANCE = 250;

export function ListBody<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  const isFocused = useIsFocused();
  const hasPainted = useHasPainted();
  return (
    // A browser gives a covered screen no size. Rows measured then can leave the list blank.
    <Freeze freeze={Platform.OS === 'web' && !isFocused}>
      <FlashList
        contentContainerStyle={layout.content}
        drawDistance={hasPainted ? DRAW_DISTANCE : 0}
        keyboardShouldPersistTaps="handled"
        // In a browser this mode would also react to scrolling by code, and blur the search field.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        // The default keeps the old first row in view, which would hide a new row or a new sort.
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </Freeze>
  );
}
