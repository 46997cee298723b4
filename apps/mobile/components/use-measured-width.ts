import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Give `onLayout` to a view. The last width stays while its screen is hidden. */
export function useMeasuredWidth(): {
  width: number | undefined;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [width, setWidth] = useState<number>();
  return {
    width,
    onLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width),
  };
}
