import { useCurrentDate } from '@/context/CurrentDateContext';
import { useAppStorage } from '@/context/DatabaseContext';
import { applyImportPlan } from '@/database/import-transactions';
import { listIgnoredColumns } from '@/domain/business/csv/find-header';
import type { ImportError } from '@/domain/business/csv/import-error';
import type { ImportPlan } from '@/domain/business/csv/import-plan';
import type { ProgressListener } from '@/domain/progress';
import { LEDGER_SCOPES, useTask } from '@/hooks/useTask';
import { previewImport, readCsvFile, type ImportAnswers } from '@/services/business/import-csv';

type CheckRequest = ImportAnswers & { csvText: string };

type CheckResult =
  | { kind: 'cancelled' }
  | { kind: 'invalid'; errors: ImportError[] }
  | { kind: 'ambiguousDate'; request: CheckRequest; dateCell: string }
  | { kind: 'similarRows'; request: CheckRequest; rowCount: number }
  | { kind: 'valid'; plan: ImportPlan; ignoredColumns: string[] };

export function useImportCsv() {
  const storage = useAppStorage();
  const currentDate = useCurrentDate();

  async function checkText(
    request: CheckRequest,
    onProgress: ProgressListener,
  ): Promise<CheckResult> {
    const { csvText, ...answers } = request;
    const preview = await previewImport(storage.database, csvText, {
      ...answers,
      currentDate,
      onProgress,
    });
    if (!preview.ok) {
      const dateCell = preview.errors.find(({ code }) => code === 'ambiguousDateOrder')?.value;
      return dateCell
        ? { kind: 'ambiguousDate', request, dateCell }
        : { kind: 'invalid', errors: preview.errors };
    }

    const { plan } = preview;
    if (plan.similarCount > 0 && answers.skipsSimilarRows === undefined) {
      return { kind: 'similarRows', request, rowCount: plan.similarCount };
    }
    return { kind: 'valid', plan, ignoredColumns: listIgnoredColumns(csvText) };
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
