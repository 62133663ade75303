import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { TaskProgress } from '@/components/ui/TaskProgress';
import type { RestoreFlow } from '@/hooks/settings/useRestoreFlow';

type RestoreActionsProps = {
  flow: RestoreFlow;
  /** The buttons shown until a valid backup has been chosen. */
  children: ReactNode;
};

/** The footer of a restore. */
export function RestoreActions({
  flow: { inspection, replacement },
  children,
}: RestoreActionsProps) {
  if (replacement.isPending) {
    return <TaskProgress label="Restoring…" fraction={replacement.progress} />;
  }
  if (!inspection.data?.ok) return children;

  const { contents } = inspection.data;
  return (
    <ButtonRow>
      <Button variant="tonal" label="Cancel" flexGrow={1} onPress={inspection.reset} />
      <Button
        label="Replace and restore"
        flexGrow={4}
        onPress={() => replacement.mutate(contents)}
      />
    </ButtonRow>
  );
}
