import { useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's cell container. FlashList throws when a late layout event names an index that the list
 * no longer has (Shopify/flash-list#2291), so an event goes to the cell's current handler, if any.
 */
export function ListCell({ onLayout, index: _index, ...props }: ViewProps & { index: number }) {
  const currentOnLayout = useRef(onLayout);

  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);

  return <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}
