import { useCurrentDate } from '@/context/CurrentDateContext';
import { useAppStorage } from '@/context/DatabaseContext';
import { applyImportPlan } from '@/database/import-transactions';
import type { ImportError } from '@/domain/business/csv/import-error';
import type { ImportPlan } from '@/domain/business/csv/import-plan';
import type { DateOrder } from '@/domain/business/csv/parse-csv-date';
import type { ProgressListener } from '@/domain/progress';
import { LEDGER_SCOPES, useTask } from '@/hooks/useTask';
import { previewImport, readCsvFile } from '@/services/business/import-csv';

type CheckRequest = { csvText: string; dateOrder?: DateOrder };

type CheckResult =
  | { kind: 'cancelled' }
  | { kind: 'invalid'; errors: ImportError[] }
  | { kind: 'ambiguous'; csvText: string; dateCell: string }
  | { kind: 'valid'; plan: ImportPlan };

export function useImportCsv() {
  const storage = useAppStorage();
  const currentDate = useCurrentDate();

  async function checkText(
    { csvText, dateOrder }: CheckRequest,
    onProgress: ProgressListener,
  ): Promise<CheckResult> {
    const preview = await previewImport(storage.database, csvText, {
      currentDate,
      dateOrder,
      onProgress,
    });
    if (preview.ok) return { kind: 'valid', plan: preview.plan };

    const dateCell = preview.errors.find(({ code }) => code === 'ambiguousDateOrder')?.value;
    return dateCell
      ? { kind: 'ambiguous', csvText, dateCell }
      : { kind: 'invalid', errors: preview.errors };
  }

  async function checkPickedFile(onProgress: ProgressListener): Promise<CheckResult> {
    const file = await storage.files.pickFile();
    if (file === null) return { kind: 'cancelled' };

    const content = await readCsvFile(file);
    return content.ok
      ? checkText(content, onProgress)
      : { kind: 'invalid', errors: content.errors };
  }

  /** A null request opens the file picker. */
  const check = useTask({
    mutationFn: (request: CheckRequest | null, onProgress) =>
      request ? checkText(request, onProgress) : checkPickedFile(onProgress),
    failureMessage: 'Could not check that file, try again',
  });

  const insertion = useTask({
    mutationFn: (plan: ImportPlan, onProgress) => applyImportPlan(storage, plan, onProgress),
    scopes: LEDGER_SCOPES,
  });

  return { check, insertion };
}
