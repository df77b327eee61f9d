import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { Size } from '@/shared/utils/geometry';

/** Returns a view's size and the `onLayout` that measures it. Until then it is the window's size. */
export function useLayoutSize(): [Size, (event: LayoutChangeEvent) => void] {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>();

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A hidden view reports an empty layout.
    if (width === 0 || height === 0) return;
    if (width !== size?.width || height !== size.height) setSize({ width, height });
  }

  return [size ?? windowSize, handleLayout];
}
