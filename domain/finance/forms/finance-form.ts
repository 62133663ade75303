import type { FieldErrors, FormResult } from '@/domain/field-result';
import type { FinanceReport } from '@/domain/finance/report';
import type { FinanceTool } from '@/domain/history/history-entry';
import type { NumberFormat } from '@/domain/numbers/format-number';
import type { Guard } from '@/domain/type-guards';

/** The rules of one calculator: typed `Values` → validated `Input` → `Result` → report. */
export type FinanceForm<Values, Input, Result, Errors = FieldErrors<Input>> = {
  tool: FinanceTool;
  emptyValues: Values;
  /**
   * Checks the values stored in a history entry. They are a stored format: see docs/data-
   * formats.md.
   */
  isValues: Guard<Values>;
  parseValues: (values: Values, format: NumberFormat) => FormResult<Input, Errors>;
  calculateResult: (input: Input) => Result;
  buildReport: (input: Input, result: Result, format: NumberFormat) => FinanceReport;
};
