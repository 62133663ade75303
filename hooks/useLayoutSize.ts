import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

/** Measures the view that receives `onLayout`. Until then the size is the window's. */
export function useLayoutSize() {
  const windowSize = useWindowDimensions();
  const [width, setWidth] = useState(windowSize.width);
  const [height, setHeight] = useState(windowSize.height);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A view on a hidden screen measures 0 × 0.
    if (layout.width === 0) return;
    setWidth(layout.width);
    setHeight(layout.height);
  }

  return { width, height, onLayout: handleLayout };
}
