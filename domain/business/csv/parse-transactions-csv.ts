import type { ImportedRow } from '@/domain/business/csv/csv-format';
import {
  createDateCellParser,
  findAmbiguousDate,
  findProvenOrder,
  indexDateCell,
  type DateIndex,
} from '@/domain/business/csv/date-order';
import { findHeader } from '@/domain/business/csv/find-header';
import {
  createImportFailure,
  NOT_UTF8_ERROR,
  type ImportError,
  type ImportFailure,
} from '@/domain/business/csv/import-error';
import type { DateOrder } from '@/domain/business/csv/parse-csv-date';
import { getCell, isDataRecord, parseRecord } from '@/domain/business/csv/parse-record';
import { readRecords, type CsvRecord } from '@/domain/business/csv/read-records';
import type { IsoDate } from '@/domain/dates/iso-date';
import { processInBatches, scaleProgress, type ProgressListener } from '@/domain/progress';

type ParseOptions = { currentDate: IsoDate; dateOrder?: DateOrder; onProgress?: ProgressListener };
type ParseResult = { ok: true; rows: ImportedRow[] } | ImportFailure;

/** Drops the empty and total rows, and indexes the dates of the others. */
async function scanRecords(
  records: CsvRecord[],
  columnNames: string[],
  onProgress: ProgressListener,
) {
  const dataRecords: CsvRecord[] = [];
  const dateIndex: DateIndex = new Map();

  function scanBatch(batch: CsvRecord[]) {
    for (const record of batch) {
      if (!isDataRecord(record, columnNames)) continue;
      dataRecords.push(record);
      indexDateCell(dateIndex, getCell(record, columnNames, 'date'), record.line);
    }
  }

  await processInBatches(records, scanBatch, onProgress);
  return { dataRecords, dateIndex };
}

/** Returns every row of the file, or every error in it. */
export async function parseTransactionsCsv(
  csvText: string,
  options: ParseOptions,
): Promise<ParseResult> {
  const { currentDate, onProgress = () => undefined } = options;
  if (csvText.includes('\uFFFD') || csvText.includes('\0')) {
    return createImportFailure(NOT_UTF8_ERROR);
  }

  const text = csvText.replace(/^\uFEFF/, '').trimEnd();
  const headerResult = findHeader(text);
  if (!headerResult.ok) return headerResult;

  const { header } = headerResult;
  const { dialect, recordIndex, columnNames } = header;
  const records = await readRecords(text, dialect, scaleProgress(onProgress, 0, 0.3));
  const { dataRecords, dateIndex } = await scanRecords(
    records.slice(recordIndex + 1),
    columnNames,
    scaleProgress(onProgress, 0.3, 0.4),
  );
  if (dataRecords.length === 0) {
    return createImportFailure({
      code: 'noRows',
      message: 'The file has no rows below its heading row.',
    });
  }

  const dateOrder = findProvenOrder(dateIndex) ?? options.dateOrder;
  const ambiguousDate = dateOrder ? undefined : findAmbiguousDate(dateIndex);
  if (ambiguousDate) {
    const message = 'No date in the file shows whether the day or the month comes first';
    return createImportFailure({
      code: 'ambiguousDateOrder',
      column: 'date',
      message,
      ...ambiguousDate,
    });
  }

  const parseDateCell = createDateCellParser(dateIndex, dateOrder ?? 'dayFirst', currentDate);
  const rows: ImportedRow[] = [];
  const errors: ImportError[] = [];

  function parseBatch(batch: CsvRecord[]) {
    for (const record of batch) {
      const result = parseRecord(record, header, parseDateCell);
      if (result.ok) rows.push(result.row);
      else errors.push(...result.errors);
    }
  }

  await processInBatches(dataRecords, parseBatch, scaleProgress(onProgress, 0.4, 1));
  return errors.length === 0 ? { ok: true, rows } : { ok: false, errors };
}
