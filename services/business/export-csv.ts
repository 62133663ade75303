import { insertHistoryEntry } from '@/database/history-repo';
import { scanTransactions } from '@/database/transaction-queries';
import { CSV_HEADER, formatCsvRows, formatExportFileName } from '@/domain/business/csv/csv-format';
import type { Transaction, TransactionFilter } from '@/domain/business/transaction';
import { buildTransferEntry } from '@/domain/business/transfer-history';
import { extendDateRange } from '@/domain/dates/date-range';
import type { ProgressListener } from '@/domain/progress';
import type { AppStorage } from '@/services/app-database';
import { CSV_FILE_TYPE, type FileService, type StoredFile } from '@/services/file-service';

const PARTIAL_FILE: StoredFile = { directory: 'cache', name: 'export.partial' };

/**
 * Writes the matching transactions to a cache file and records the export in history. Returns null
 * when none match. A failure leaves neither a file nor an entry.
 */
export async function writeCsvFile(
  storage: AppStorage,
  filter: Pick<TransactionFilter, 'dateRange' | 'type'>,
  onProgress: ProgressListener,
): Promise<StoredFile | null> {
  const { database, files } = storage;
  let outputFile = PARTIAL_FILE;
  // Without a date filter, the file is named after the first and last exported dates.
  let { dateRange } = filter;
  let pendingHeader = CSV_HEADER;

  function writePage(page: Transaction[]) {
    files.appendText(PARTIAL_FILE, pendingHeader + formatCsvRows(page));
    pendingHeader = '';
    for (const { date } of page) dateRange = extendDateRange(dateRange, date);
  }

  try {
    return await database.runTransaction(async (executor) => {
      files.deleteFile(PARTIAL_FILE);
      const rowCount = await scanTransactions(executor, filter, { onPage: writePage, onProgress });
      if (rowCount === 0 || dateRange === undefined) return null;

      const entry = buildTransferEntry({ tool: 'export', dateRange, type: filter.type, rowCount });
      await insertHistoryEntry(executor, storage, entry);
      outputFile = { directory: 'cache', name: formatExportFileName(dateRange) };
      await files.moveFile(PARTIAL_FILE, outputFile);
      return outputFile;
    });
  } catch (error) {
    files.deleteFile(PARTIAL_FILE);
    files.deleteFile(outputFile);
    throw error;
  }
}

/** Opens the share sheet or, where there is none, moves `file` to the app's documents. */
export async function deliverCsvFile(
  files: FileService,
  file: StoredFile,
): Promise<'shared' | 'saved'> {
  if (await files.isSharingAvailable()) {
    await files.shareFile(file, CSV_FILE_TYPE);
    return 'shared';
  }
  await files.moveFile(file, { ...file, directory: 'documents' });
  return 'saved';
}
