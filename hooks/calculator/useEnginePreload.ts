import { useEffect } from 'react';

import { loadMathEngine } from '@/domain/calculator/math-engine';

/** Long enough for the first frame, and shorter than the time it takes to type an expression. */
const PRELOAD_DELAY_MS = 300;

export function useEnginePreload(): void {
  useEffect(() => {
    const timer = setTimeout(loadMathEngine, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
