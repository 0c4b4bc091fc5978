import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useState } from 'react';
import { View } from 'react-native';

const DRAW_DISTANCE = 120;
/** Otherwise the list follows its first visible row when the order changes. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface VirtualListProps<Item> extends FlashListProps<Item> {
  ref: Ref<FlashListRef<Item>>;
}

/**
 * Unmounts FlashList while it has no height: rows that measure 0 make it render all of its data.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  const [hasHeight, setHasHeight] = useState(false);

  return (
    <View
      className="flex-1"
      onLayout={({ nativeEvent }) => setHasHeight(nativeEvent.layout.height > 0)}
    >
      {hasHeight && (
        <FlashList
          nestedScrollEnabled
          drawDistance={DRAW_DISTANCE}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          {...props}
        />
      )}
    </View>
  );
}
