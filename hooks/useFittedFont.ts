import { useWindowDimensions } from 'react-native';

import { MIN_FONT_SIZE, TYPOGRAPHY, type TextVariant } from '@/constants/typography';
import { useLayoutSize } from '@/hooks/useLayoutSize';

/** Upper bounds of the advance widths of Plus Jakarta Sans Bold, in em. */
function getCharacterWidth(character: string): number {
  if (' ijl'.includes(character)) return 0.28;
  if ('1,.()!frt'.includes(character)) return 0.42;
  if (/[2-9a-ln-vx-z]/.test(character)) return 0.65;
  return '%mwMW'.includes(character) ? 1.05 : 0.72;
}

/** Returns the width of `text` in em. */
export function estimateTextWidth(text: string): number {
  return Array.from(text).reduce((width, character) => width + getCharacterWidth(character), 0);
}

/** Returns the width of the widest of `texts` in dp. */
export function estimateWidestText(texts: string[], fontSize: number): number {
  return Math.ceil(Math.max(...texts.map(estimateTextWidth)) * fontSize);
}

type FittedFontOptions = { variant: TextVariant; minFontSize?: number; maxFontScale?: number };

/**
 * Returns the largest font at which `text` fits the view that receives `onLayout`. The size includes
 * the system font scale, so the text needs `allowFontScaling={false}`. Unlike adjustsFontSizeToFit,
 * this works in a TextInput, and text that does not fit at `minFontSize` wraps with no ellipsis.
 */
export function useFittedFont(text: string, options: FittedFontOptions) {
  const { variant, minFontSize = MIN_FONT_SIZE, maxFontScale = Infinity } = options;
  const { fontScale } = useWindowDimensions();
  const { width, onLayout } = useLayoutSize();

  const baseFont = TYPOGRAPHY[variant];
  const preferredSize = baseFont.fontSize * Math.min(fontScale, maxFontScale);
  const fittingSize = Math.floor(width / estimateTextWidth(text));
  const fontSize = Math.min(preferredSize, Math.max(minFontSize, fittingSize));
  const lineHeight = Math.ceil((fontSize * baseFont.lineHeight) / baseFont.fontSize);

  return { font: { fontSize, lineHeight }, onLayout };
}
