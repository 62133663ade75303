import { parse } from 'papaparse';

import { CSV_COLUMNS, type CsvColumn } from '@/domain/business/csv/csv-format';
import { createImportFailure, type ImportFailure } from '@/domain/business/csv/import-error';
import { isOneOf } from '@/domain/type-guards';

/** `\n` also reads CRLF files and files that mix both, because cells are trimmed. */
export type CsvDialect = { delimiter: string; newline: '\n' | '\r' };

export type CsvHeader = {
  dialect: CsvDialect;
  /** The number of records above the header, such as a title. */
  recordIndex: number;
  columnNames: string[];
};

type HeaderResult = { ok: true; header: CsvHeader } | ImportFailure;

const DELIMITERS = [',', ';', '\t'];
const REQUIRED_COLUMNS: CsvColumn[] = ['date', 'type', 'amount'];
const SEARCHED_CHARACTER_COUNT = 16_384;

/** `"Amount (₹)"` → `amount`, and `Notes` → `note`. */
function normalizeColumnName(cell: string): string {
  return cell
    .replace(/\(.*\)|"/g, '')
    .trim()
    .toLowerCase()
    .replace(/^notes$/, 'note')
    .replace(/^categories$/, 'category');
}

function listMissingColumns(columnNames: string[]): CsvColumn[] {
  return REQUIRED_COLUMNS.filter((column) => !columnNames.includes(column));
}

function listCandidates(csvText: string): CsvHeader[] {
  const sample = csvText.slice(0, SEARCHED_CHARACTER_COUNT);
  const newline = /\r\n?|\n/.exec(sample)?.[0] === '\r' ? '\r' : '\n';

  return DELIMITERS.flatMap((delimiter) =>
    parse<string[]>(sample, { delimiter, newline }).data.map((cells, recordIndex) => ({
      dialect: { delimiter, newline },
      recordIndex,
      columnNames: cells.map(normalizeColumnName),
    })),
  );
}

function validateHeader(header: CsvHeader): HeaderResult {
  const { columnNames } = header;
  const column = CSV_COLUMNS.find(
    (name) => columnNames.indexOf(name) !== columnNames.lastIndexOf(name),
  );
  if (column === undefined) return { ok: true, header };
  return createImportFailure({
    code: 'duplicateColumn',
    message: `Two columns are named “${column}”. Rename or remove one.`,
  });
}

/** Finds the first record that names the required columns, and the dialect in which it does. */
export function findHeader(csvText: string): HeaderResult {
  let missingColumns = REQUIRED_COLUMNS;

  for (const header of listCandidates(csvText)) {
    const candidateMissingColumns = listMissingColumns(header.columnNames);
    if (candidateMissingColumns.length === 0) return validateHeader(header);
    if (candidateMissingColumns.length < missingColumns.length) {
      missingColumns = candidateMissingColumns;
    }
  }
  return createImportFailure({
    code: 'missingHeader',
    message: `The file needs a heading row with date, type and amount. Missing: ${missingColumns.join(', ')}.`,
  });
}

export function listIgnoredColumns(csvText: string): string[] {
  const result = findHeader(csvText);
  const isImported = isOneOf(CSV_COLUMNS);
  return result.ok
    ? result.header.columnNames.filter((name) => name !== '' && !isImported(name))
    : [];
}
