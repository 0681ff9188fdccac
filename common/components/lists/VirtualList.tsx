import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export type VirtualListRef<TItem> = FlashListRef<TItem>;

/**
 * FlashList's `onLayout` captures the row's index and throws when that exceeds the data's length. A layout
 * event is asynchronous, so it goes to the cell's current handler, and to none after the cell has unmounted.
 * See https://github.com/Shopify/flash-list/issues/2291.
 */
function ListCell({ onLayout, ...props }: ViewProps & { ref?: Ref<View> }): ReactElement {
  const currentOnLayout = useRef(onLayout);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => void (currentOnLayout.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}

/** The app's FlashList, whose `data` may shrink at any time. */
export function VirtualList<TItem>(
  props: FlashListProps<TItem> & { ref?: Ref<VirtualListRef<TItem>> },
): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
