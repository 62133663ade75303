const CURRENCY_MARKER = String.raw`(?:[₹$€£¥]|\b(?:rs|inr)(?![a-z])\.?)`;

const MARKER_AT_EITHER_END = new RegExp(`^${CURRENCY_MARKER}|(?:${CURRENCY_MARKER}|/-)$`, 'gi');
const MARKER_BEFORE_NUMBER = new RegExp(String.raw`${CURRENCY_MARKER}\s?(?=\d)`, 'gi');

/** Removes a currency marker from either end of one amount: `Rs. 500/-` → `500`. */
export function stripCurrency(text: string): string {
  return text.trim().replace(MARKER_AT_EITHER_END, '').trim();
}

/** Replaces the currency marker before every number in `text`. */
export function replaceCurrencyMarkers(text: string, replacement: string): string {
  return text.replace(MARKER_BEFORE_NUMBER, replacement);
}
