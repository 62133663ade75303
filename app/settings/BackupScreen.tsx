import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { GroupRow } from '@/components/ui/GroupRow';
import { HeadlineFigure } from '@/components/ui/HeadlineFigure';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useBackupAge, useRecordBackupEvent } from '@/hooks/settings/useBackupStatus';
import { useCreateBackup } from '@/hooks/settings/useCreateBackup';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTaskLock } from '@/hooks/useTaskLock';

export function BackupScreen() {
  const backupAge = useBackupAge();
  // A share sheet does not report whether the file was sent, and a false date would silence the
  // reminder.
  const shareQuestion = useDisclosure();
  const completion = useRecordBackupEvent('lastBackupAt', shareQuestion.onClose);
  const backup = useCreateBackup(({ outcome }) => {
    if (outcome === 'saved') completion.mutate();
    if (outcome === 'shared') shareQuestion.onOpen();
  });
  const busyDestination = backup.isPending ? backup.variables : null;
  useTaskLock(backup.isPending);

  const footer = (
    <>
      <Button
        icon="share"
        label="Share backup"
        isBusy={busyDestination === 'shareSheet'}
        onPress={() => backup.mutate('shareSheet')}
      />
      <Button
        variant="tonal"
        icon="folder"
        label="Save to a folder"
        isBusy={busyDestination === 'directory'}
        onPress={() => backup.mutate('directory')}
      />
    </>
  );

  return (
    <Screen title="Back up" navigationButton="back" footer={footer}>
      <Card>
        <HeadlineFigure label="Last backup" value={backupAge ?? '…'} />
      </Card>
      {backup.data?.outcome === 'saved' && (
        <Banner icon="check-circle" tone="success">{`Saved as ${backup.data.fileName}`}</Banner>
      )}
      <RowGroup>
        <GroupRow
          icon="inventory-2"
          tone="primary"
          title="Everything in one file"
          description="Your transactions, categories, history and settings."
        />
        <GroupRow
          icon="phonelink-off"
          tone="success"
          title="Keep it off this phone"
          description="Send it to your email, a drive or a computer, so that it outlasts a lost phone."
        />
        <GroupRow
          icon="lock-open"
          tone="tertiary"
          title="The file is not encrypted"
          description="Anyone who has it can read your records."
        />
      </RowGroup>
      {shareQuestion.isOpen && (
        <Dialog
          title="Did you send the backup?"
          message="Ginti cannot see whether it went through."
          dismissLabel="Not yet"
          action={<Button variant="text" label="Yes, sent" onPress={completion.mutate} />}
          onDismiss={shareQuestion.onClose}
        />
      )}
    </Screen>
  );
}
