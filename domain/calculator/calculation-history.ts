import {
  createResultToken,
  GST_KEYS,
  type Calculation,
  type GstKey,
} from '@/domain/calculator/calculation';
import {
  formatExpression,
  formatPlainResult,
  formatResult,
} from '@/domain/calculator/format-expression';
import { isToken } from '@/domain/calculator/token';
import type {
  CalculatorTool,
  HistoryDescription,
  HistoryEntryDraft,
} from '@/domain/history/history-entry';
import type { NumberFormat } from '@/domain/numbers/format-number';
import { buildSearchText } from '@/domain/search';
import { ANGLE_MODES, DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { joinDetails } from '@/domain/text';
import { hasShape, isArrayOf, isNullOr, isOneOf, isString, parseJson } from '@/domain/type-guards';

const GST_KEY_LABELS: Record<GstKey, string> = { '+GST': 'GST added', '−GST': 'GST removed' };

const isStoredInputs = hasShape({
  tokens: isArrayOf(isToken),
  angleMode: isOneOf(ANGLE_MODES),
  gstKey: isNullOr(isOneOf(GST_KEYS)),
});

const isStoredResult = hasShape({
  value: (value): value is string => isString(value) && isToken(createResultToken(value)),
});

export function buildCalculationEntry(
  calculation: Calculation,
  tool: CalculatorTool,
): HistoryEntryDraft {
  const { tokens, angleMode, gstKey, value } = calculation;
  const title = formatExpression(tokens, DEFAULT_SETTINGS);
  return {
    category: 'calc',
    tool,
    title,
    inputs: JSON.stringify({ tokens, angleMode, gstKey }),
    result: JSON.stringify({ value }),
    searchText: buildSearchText([
      title,
      formatPlainResult(value),
      gstKey && GST_KEY_LABELS[gstKey],
    ]),
  };
}

/** Returns null when the entry's JSON is unreadable. */
export function parseCalculationEntry(entry: HistoryEntryDraft): Calculation | null {
  const inputs = parseJson(entry.inputs, isStoredInputs);
  const result = parseJson(entry.result, isStoredResult);
  return inputs && result && { ...inputs, ...result };
}

export function describeCalculationEntry(
  entry: HistoryEntryDraft,
  format: NumberFormat,
): HistoryDescription | null {
  const calculation = parseCalculationEntry(entry);
  if (calculation === null) return null;

  const { tokens, angleMode, gstKey, value } = calculation;
  const usesAngles = tokens.some(({ text }) => /sin|cos|tan/.test(text));
  return {
    title: formatExpression(tokens, format),
    summary: joinDetails([
      `= ${formatResult(value, format)}`,
      usesAngles ? angleMode.toUpperCase() : null,
      gstKey && GST_KEY_LABELS[gstKey],
    ]),
  };
}
