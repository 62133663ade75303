import { RestoreActions } from '@/components/settings/RestoreActions';
import { RestoreSteps } from '@/components/settings/RestoreSteps';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/context/ServicesContext';
import { useRestoreFlow } from '@/hooks/settings/useRestoreFlow';
import type { OpenFailure } from '@/hooks/useStartup';
import { useTask } from '@/hooks/useTask';
import { restoreIntoNewDatabase, shareDatabaseFiles } from '@/services/settings/recover-database';

const FAILURE_TEXTS: Record<OpenFailure, { title: string; message: string }> = {
  unreadable: {
    title: 'Could not open your records',
    message:
      'Nothing has been deleted. Free some space on the phone and retry. If that fails, keep a copy of the data file and restore a backup.',
  },
  newerVersion: {
    title: 'Your records are from a newer Ginti',
    message: 'Nothing has been deleted. Update Ginti to open them.',
  },
};

type RecoveryScreenProps = { failure: OpenFailure; reopenDatabase: () => Promise<void> };

/** Takes the place of the app when the database does not open. */
export function RecoveryScreen({ failure, reopenDatabase }: RecoveryScreenProps) {
  const services = useServices();
  const retry = useTask({
    mutationFn: reopenDatabase,
    failureMessage: 'Your records still could not be opened',
  });
  const sharing = useTask({
    mutationFn: () => shareDatabaseFiles(services.files),
    failureMessage: 'Could not share the file',
  });
  const flow = useRestoreFlow(
    (onProgress) => restoreIntoNewDatabase(services, onProgress),
    () => retry.mutate(),
  );

  const footer = (
    <RestoreActions flow={flow}>
      <Button icon="refresh" label="Retry" isBusy={retry.isPending} onPress={retry.mutate} />
      <Button
        variant="tonal"
        icon="share"
        label="Share the data file"
        isBusy={sharing.isPending}
        onPress={sharing.mutate}
      />
      <Button
        variant="text"
        label="Restore a backup"
        isBusy={flow.inspection.isPending}
        onPress={() => flow.inspection.mutate(null)}
      />
    </RestoreActions>
  );

  return (
    <Screen title="Ginti" footer={footer}>
      <RestoreSteps
        flow={flow}
        warning="Ginti will start from this backup. The data file that would not open is renamed and kept."
      >
        <EmptyState icon="report-problem" tone="tertiary" {...FAILURE_TEXTS[failure]} />
      </RestoreSteps>
    </Screen>
  );
}
