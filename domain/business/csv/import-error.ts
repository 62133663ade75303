import type { CsvColumn } from '@/domain/business/csv/csv-format';

type ImportErrorCode =
  | 'fileTooLarge'
  | 'notUtf8'
  | 'missingHeader'
  | 'duplicateColumn'
  | 'noRows'
  | 'malformedRow'
  | 'invalidValue'
  | 'ambiguousDateOrder';

export type ImportError = {
  code: ImportErrorCode;
  message: string;
  /** The line of the file on which the row starts, counted from 1. */
  line?: number;
  column?: CsvColumn;
  value?: string;
};

export type ImportFailure = { ok: false; errors: ImportError[] };

const MAX_FILE_MEGABYTES = 25;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

export const FILE_TOO_LARGE_ERROR: ImportError = {
  code: 'fileTooLarge',
  message: `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it by year and import each part.`,
};

export const NOT_UTF8_ERROR: ImportError = {
  code: 'notUtf8',
  message:
    'This file could not be read as UTF-8 text. Open it in your spreadsheet app, choose Save As, and pick “CSV UTF-8”.',
};

export function createImportFailure(error: ImportError): ImportFailure {
  return { ok: false, errors: [error] };
}
