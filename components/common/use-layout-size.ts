import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

export interface LayoutSize {
  width: number;
  height: number;
}

/** Returns a view's size, which is 0 by 0 before its first layout, and the `onLayout` that measures it. */
export function useLayoutSize(): [
  LayoutSize,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<LayoutSize>({width: 0, height: 0});
  const handleLayout = useCallback(
    ({nativeEvent: {layout}}: LayoutChangeEvent) => {
      if (layout.width > 0) {
        setSize({width: layout.width, height: layout.height});
      }
    },
    [],
  );
  return [size, handleLayout];
}
