import type { FinanceTool, HistoryTool } from '@/domain/history/history-entry';
import { formatMoney } from '@/domain/money';
import { RUPEE_SYMBOL, type NumberFormat } from '@/domain/numbers/format-number';

/** Literal text, or an amount in major units that is formatted with the current settings. */
export type ReportValue = string | number;

export type ReportLine = { label: string; value: ReportValue };

/** One description of a result, from which the card, the copied text and history are all built. */
export type FinanceReport = {
  inputs: ReportLine[];
  headline: ReportLine;
  details: ReportLine[];
  /** The two lines of the history row, each as parts to concatenate. */
  title: ReportValue[];
  summary: ReportValue[];
};

export const FINANCE_TOOL_NAMES: Record<FinanceTool, string> = {
  emi: 'EMI',
  gst: 'GST',
  sip: 'SIP',
  fdrd: 'FD/RD',
  discount: 'Discount',
  pnl: 'Profit & Loss',
  interest: 'Interest',
  tax: 'Income Tax',
  loancompare: 'Loan Comparison',
};

/** The decimals of a calculated percentage, such as an APR or a margin. */
export const PERCENT_DECIMALS = 2;

/** Income tax is always shown in rupees. */
export function getToolFormat(tool: HistoryTool, format: NumberFormat): NumberFormat {
  return tool === 'tax' ? { ...format, currencySymbol: RUPEE_SYMBOL } : format;
}

export function omitZeroLines(lines: ReportLine[]): ReportLine[] {
  return lines.filter(({ value }) => value !== 0);
}

export function formatReportValue(value: ReportValue, format: NumberFormat): string {
  return typeof value === 'number' ? formatMoney(value, format) : value;
}

/** Formats `report` as plain text for a message. */
export function formatReportText(
  tool: FinanceTool,
  report: FinanceReport,
  format: NumberFormat,
): string {
  const formatLine = ({ label, value }: ReportLine) =>
    `${label}: ${formatReportValue(value, format)}`;
  return [
    FINANCE_TOOL_NAMES[tool],
    ...report.inputs.map(formatLine),
    '',
    ...[report.headline, ...report.details].map(formatLine),
  ].join('\n');
}

/** Marks `lines` as those of one side of a comparison. */
export function prefixLines(prefix: string, lines: ReportLine[]): ReportLine[] {
  return lines.map(({ label, value }) => ({ label: `${prefix} · ${label}`, value }));
}
