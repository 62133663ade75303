import type { ReactNode } from 'react';

import { BackupPreview } from '@/components/settings/BackupPreview';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import type { BackupErrorCode, RecordCounts } from '@/domain/settings/backup';
import type { RestoreFlow } from '@/hooks/settings/useRestoreFlow';

const ERROR_TEXTS: Record<BackupErrorCode, { title: string; advice: string }> = {
  notDatabase: {
    title: 'This file is not a backup',
    advice: 'A backup’s name starts with “ginti-backup”. For a CSV file, use Import from CSV.',
  },
  damaged: {
    title: 'This backup is incomplete or damaged',
    advice: 'Download it to this phone and choose it again, or try an older backup.',
  },
  otherApp: {
    title: 'This file belongs to another app',
    advice: 'Choose a file whose name starts with “ginti-backup”.',
  },
  newerVersion: {
    title: 'This backup is from a newer Ginti',
    advice: 'Update Ginti, then restore it.',
  },
};

type RestoreStepsProps = {
  flow: RestoreFlow;
  phoneCounts?: RecordCounts;
  /** Says what happens to the data that the restore replaces. */
  warning: string;
  /** Shown until a file has been chosen. */
  children: ReactNode;
};

/** The body of a restore: the introduction, then the file's problem or its preview. */
export function RestoreSteps({ flow, phoneCounts, warning, children }: RestoreStepsProps) {
  const { data: inspection, isPending } = flow.inspection;

  if (isPending) {
    return (
      <EmptyState
        icon="fact-check"
        title="Checking the backup…"
        message="Nothing on this phone changes until you confirm."
      />
    );
  }
  if (!inspection) return children;
  if (!inspection.ok) {
    const { title, advice } = ERROR_TEXTS[inspection.errorCode];
    return (
      <EmptyState
        icon="error-outline"
        tone="error"
        title={title}
        message={`${advice} Nothing was changed.`}
      />
    );
  }
  return (
    <>
      <BackupPreview contents={inspection.contents} phoneCounts={phoneCounts} />
      <Banner icon="warning-amber" tone="tertiary">
        {warning}
      </Banner>
    </>
  );
}
