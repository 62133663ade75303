import { useState } from 'react';
import { Dimensions, type LayoutChangeEvent } from 'react-native';

type Size = { width: number; height: number };

/** Measures the view that receives `onLayout`. Until then the size is `initialSize`. */
export function useLayoutSize(initialSize: Size = Dimensions.get('window')) {
  const [width, setWidth] = useState(initialSize.width);
  const [height, setHeight] = useState(initialSize.height);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A view on a hidden screen measures 0 × 0.
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }

  return { width, height, onLayout: handleLayout };
}
