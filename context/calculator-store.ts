import { createStore } from 'zustand';

import { EMPTY_INPUT, type CalculatorInput } from '@/domain/calculator/input-reducer';
import type { CalculatorTool } from '@/domain/history/history-entry';
import type { AngleMode } from '@/domain/settings/settings';

type CalculatorState = { input: CalculatorInput; mode: CalculatorTool; angleMode: AngleMode };

export function createCalculatorStore(angleMode: AngleMode) {
  return createStore<CalculatorState>(() => ({ input: EMPTY_INPUT, mode: 'standard', angleMode }));
}
