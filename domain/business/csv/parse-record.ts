import {
  getCategoryNameKey,
  parseCategoryName,
  UNCATEGORISED_NAME,
} from '@/domain/business/category';
import {
  CSV_COLUMNS,
  unescapeFormula,
  type CsvColumn,
  type ImportedRow,
} from '@/domain/business/csv/csv-format';
import type { CsvHeader } from '@/domain/business/csv/find-header';
import {
  createImportFailure,
  type ImportError,
  type ImportFailure,
} from '@/domain/business/csv/import-error';
import type { CsvRecord } from '@/domain/business/csv/read-records';
import { parseNote, TRANSACTION_TYPES, type TransactionType } from '@/domain/business/transaction';
import { stripCurrency } from '@/domain/currency';
import type { IsoDate } from '@/domain/dates/iso-date';
import { acceptField, combineFields, rejectField, type FieldResult } from '@/domain/field-result';
import { parseAmount, type MinorUnits } from '@/domain/money';

export type DateCellParser = (cell: string) => FieldResult<IsoDate>;

const UNCATEGORISED_KEY = getCategoryNameKey(UNCATEGORISED_NAME);

/** Returns the trimmed cell, or an empty string when the file or the row lacks `column`. */
export function getCell({ cells }: CsvRecord, columnNames: string[], column: CsvColumn): string {
  return cells[columnNames.indexOf(column)]?.trim() ?? '';
}

/** False for an empty row, and for a spreadsheet's "Total" row, which has no type. */
export function isDataRecord(record: CsvRecord, columnNames: string[]): boolean {
  if (getCell(record, columnNames, 'type') !== '') return true;
  const firstCell = record.cells.map((cell) => cell.trim()).find(Boolean);
  return firstCell !== undefined && !/^(grand )?totals?:?$/i.test(firstCell);
}

function parseAmountCell(cell: string): FieldResult<MinorUnits> {
  // A spreadsheet rounds a number when it writes it as 1.25E+05, so the true amount is unknown.
  if (/\dE[+-]?\d/i.test(cell)) return rejectField('Format this column as Number, not Scientific');
  return parseAmount(cell);
}

function parseType(cell: string): FieldResult<TransactionType> {
  const singularName = cell.toLowerCase().replace(/s$/, '');
  const type = TRANSACTION_TYPES.find((candidate) => candidate === singularName);
  return type ? acceptField(type) : rejectField('Use sale, expense or purchase');
}

function parseCategory(cell: string): FieldResult<string | null> {
  const isUncategorised = cell === '' || getCategoryNameKey(cell) === UNCATEGORISED_KEY;
  return isUncategorised ? acceptField(null) : parseCategoryName(unescapeFormula(cell), []);
}

/** Returns the amount that an unquoted grouping comma may have split, such as `1,250.50`. */
function findSplitAmount(
  { cells }: CsvRecord,
  { columnNames, dialect }: CsvHeader,
): string | undefined {
  const amountIndex = columnNames.indexOf('amount');
  // Any other column after the amount, such as a balance, is expected to hold numbers.
  const isTextNext = ['note', 'category', ''].includes(columnNames[amountIndex + 1] ?? '');
  if (dialect.delimiter !== ',' || !isTextNext) return undefined;

  const remainder = /^(\d\d,)*\d{3}(\.\d\d?)?(?=,|$)/.exec(
    cells
      .slice(amountIndex + 1)
      .join(',')
      .trimEnd(),
  )?.[0];
  const leadingDigits = stripCurrency(cells[amountIndex] ?? '');
  return remainder && /^\d{1,3}$/.test(leadingDigits) ? `${leadingDigits},${remainder}` : undefined;
}

function findStructureMessage(record: CsvRecord, header: CsvHeader): string | null {
  if (record.hasQuoteError) return 'A quotation mark (") is misplaced or never closed';

  const splitAmount = findSplitAmount(record, header);
  if (splitAmount) {
    return `“${splitAmount}” could be one amount or two cells. Write the amount with decimals and no comma, like 1250.00`;
  }

  const hasExtraCells = record.cells
    .slice(header.columnNames.length)
    .some((cell) => cell.trim() !== '');
  return hasExtraCells
    ? 'This row has more cells than the heading row. Put quotes around a value that contains a comma'
    : null;
}

export function parseRecord(
  record: CsvRecord,
  header: CsvHeader,
  parseDateCell: DateCellParser,
): { ok: true; row: ImportedRow } | ImportFailure {
  const { line } = record;
  const structureMessage = findStructureMessage(record, header);
  if (structureMessage) {
    return createImportFailure({ code: 'malformedRow', line, message: structureMessage });
  }

  const readCell = (column: CsvColumn) => getCell(record, header.columnNames, column);
  const { input, errors } = combineFields({
    date: parseDateCell(readCell('date')),
    type: parseType(readCell('type')),
    category: parseCategory(readCell('category')),
    amount: parseAmountCell(readCell('amount')),
    note: parseNote(unescapeFormula(readCell('note'))),
  });
  if (input) {
    const { date, type, category, amount, note } = input;
    return { ok: true, row: { date, type, categoryName: category, amount, note } };
  }

  return {
    ok: false,
    errors: CSV_COLUMNS.flatMap((column): ImportError[] => {
      const message = errors[column];
      return message
        ? [{ code: 'invalidValue', line, column, value: readCell(column), message }]
        : [];
    }),
  };
}
