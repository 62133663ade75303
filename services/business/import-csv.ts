import type { Database } from '@/database/connection';
import { planImport } from '@/database/import-transactions';
import {
  createImportFailure,
  FILE_TOO_LARGE_ERROR,
  MAX_FILE_BYTES,
  NOT_UTF8_ERROR,
  type ImportFailure,
} from '@/domain/business/csv/import-error';
import type { ImportPlan } from '@/domain/business/csv/import-plan';
import type { DateOrder } from '@/domain/business/csv/parse-csv-date';
import { parseTransactionsCsv } from '@/domain/business/csv/parse-transactions-csv';
import type { IsoDate } from '@/domain/dates/iso-date';
import { scaleProgress, type ProgressListener } from '@/domain/progress';
import type { PickedFile } from '@/services/file-service';

export async function readCsvFile(
  file: PickedFile,
): Promise<{ ok: true; csvText: string } | ImportFailure> {
  if (file.byteCount > MAX_FILE_BYTES) return createImportFailure(FILE_TOO_LARGE_ERROR);
  try {
    return { ok: true, csvText: await file.readText() };
  } catch {
    // iOS rejects invalid UTF-8, where Android substitutes U+FFFD.
    return createImportFailure(NOT_UTF8_ERROR);
  }
}

/** The user's answers to what a file leaves ambiguous. */
export type ImportAnswers = { dateOrder?: DateOrder; skipsSimilarRows?: boolean };

type PreviewOptions = ImportAnswers & { currentDate: IsoDate; onProgress: ProgressListener };

export async function previewImport(
  database: Database,
  csvText: string,
  { currentDate, dateOrder, skipsSimilarRows, onProgress }: PreviewOptions,
): Promise<{ ok: true; plan: ImportPlan } | ImportFailure> {
  const parsed = await parseTransactionsCsv(csvText, {
    currentDate,
    dateOrder,
    onProgress: scaleProgress(onProgress, 0, 0.7),
  });
  if (!parsed.ok) return parsed;

  const plan = await planImport(database, parsed.rows, {
    skipsSimilarRows,
    onProgress: scaleProgress(onProgress, 0.7, 1),
  });
  return { ok: true, plan };
}
