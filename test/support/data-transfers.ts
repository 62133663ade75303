import fs from 'node:fs';

import { applyImportPlan } from '@/database/import-transactions';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { writeCsvFile } from '@/services/business/export-csv';
import { previewImport } from '@/services/business/import-csv';
import { createBackup } from '@/services/settings/create-backup';
import { restoreStagedBackup, stageBackup } from '@/services/settings/restore-backup';
import { addTransactions, openTestStorage, TODAY } from '@/test/support/test-storage';

export function ignoreProgress() {}

export async function exportCsvText(storage, filter = {}) {
  const file = await writeCsvFile(storage, filter, ignoreProgress);
  return file ? fs.readFileSync(storage.files.getPath(file), 'utf8') : '';
}

export async function importCsvText(storage, csvText) {
  const { plan } = await previewImport(storage.database, csvText, {
    currentDate: TODAY,
    onProgress: ignoreProgress,
  });
  await applyImportPlan(storage, plan, ignoreProgress);
  return plan;
}

export async function readBackupBytes(storage, settings = DEFAULT_SETTINGS) {
  return fs.readFileSync(storage.files.getPath(await createBackup(storage, settings)));
}

/** Returns a backup of another phone that holds `transactions`. */
export async function createBackupBytes(transactions, settings = DEFAULT_SETTINGS) {
  const storage = await openTestStorage({ localTime: '2027-01-08T09:15' });
  await addTransactions(storage, transactions);
  return readBackupBytes(storage, settings);
}

export async function stageBytes(storage, bytes) {
  storage.system.offerFile(bytes);
  return stageBackup(storage, await storage.files.pickFile());
}

export async function restoreBytes(storage, bytes) {
  const { contents } = await stageBytes(storage, bytes);
  await restoreStagedBackup(storage, DEFAULT_SETTINGS, ignoreProgress);
  return contents;
}
