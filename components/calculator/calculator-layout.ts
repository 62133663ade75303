import { APP_BAR_HEIGHT, SPACING } from '@/constants/layout';
import type { CalculatorTool } from '@/domain/history/history-entry';

export type KeypadLayout = {
  keyHeight: number;
  keyGap: number;
  /** The scientific keys sit beside the digits, not above them. */
  isWide: boolean;
};

type CalculatorLayout = KeypadLayout & {
  /** The mode toggle is in the app bar and the display uses smaller text. */
  isShort: boolean;
};

const MIN_TALL_HEIGHT = 660;
const MIN_WIDE_WIDTH = 640;
const MODE_TOGGLE_HEIGHT = 58;
const MIN_KEY_HEIGHT = 40;
const MAX_KEY_HEIGHT = 96;

/** `height` is the space between the status bar and the tab bar. */
export function calculateLayout(
  width: number,
  height: number,
  mode: CalculatorTool,
): CalculatorLayout {
  const isShort = height < MIN_TALL_HEIGHT;
  const isWide = width >= MIN_WIDE_WIDTH;
  const isStacked = mode === 'scientific' && !isWide;

  const rowCount = isStacked ? 7 : 5;
  const keypadShare = isStacked ? 0.64 : 0.53;
  const keyGap = isShort ? SPACING.xs : SPACING.sm;
  const contentHeight = height - APP_BAR_HEIGHT - (isShort ? 0 : MODE_TOGGLE_HEIGHT);
  const idealKeyHeight = Math.floor((contentHeight * keypadShare) / rowCount) - keyGap;
  const keyHeight = Math.min(MAX_KEY_HEIGHT, Math.max(MIN_KEY_HEIGHT, idealKeyHeight));

  return { isShort, isWide, keyGap, keyHeight };
}
