import {
  FINANCE_TOOL_NAMES,
  formatReportValue,
  getToolFormat,
  type FinanceReport,
  type ReportValue,
} from '@/domain/finance/report';
import type {
  FinanceTool,
  HistoryDescription,
  HistoryEntryDraft,
} from '@/domain/history/history-entry';
import type { NumberFormat } from '@/domain/numbers/format-number';
import { buildSearchText } from '@/domain/search';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { hasShape, isArrayOf, isNumber, isString, parseJson } from '@/domain/type-guards';

const isReportValues = isArrayOf(
  (value): value is ReportValue => isString(value) || isNumber(value),
);
const isStoredReport = hasShape({ title: isReportValues, summary: isReportValues });

/** Stores the form as it was typed, and the report as it was calculated under that day's rules. */
export function buildFinanceEntry(
  tool: FinanceTool,
  formValues: object,
  report: FinanceReport,
): HistoryEntryDraft {
  const lines = [...report.inputs, report.headline, ...report.details];
  // Labels stay out of the search text, or "emi" would find every loan comparison.
  const values = new Set([...report.title, ...report.summary, ...lines.map(({ value }) => value)]);
  const valueTexts = Array.from(values, (value) => formatReportValue(value, DEFAULT_SETTINGS));

  return {
    category: 'finance',
    tool,
    title: FINANCE_TOOL_NAMES[tool],
    inputs: JSON.stringify(formValues),
    result: JSON.stringify(report),
    searchText: buildSearchText([FINANCE_TOOL_NAMES[tool], ...valueTexts]),
  };
}

export function describeFinanceEntry(
  entry: HistoryEntryDraft,
  format: NumberFormat,
): HistoryDescription | null {
  const report = parseJson(entry.result, isStoredReport);
  if (report === null) return null;

  const toolFormat = getToolFormat(entry.tool, format);
  const joinParts = (parts: ReportValue[]) =>
    parts.map((part) => formatReportValue(part, toolFormat)).join('');
  return { title: joinParts(report.title), summary: joinParts(report.summary) };
}
