import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

/** Returns the measured size of a view and its onLayout handler. The size starts at initialSize. */
export function useLayoutSize(initialSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen under the top of the stack can report an empty layout.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }, []);
  return [size, handleLayout];
}
