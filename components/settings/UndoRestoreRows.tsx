import { useState } from 'react';

import { MenuRow } from '@/components/ui/MenuRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useServices } from '@/context/ServicesContext';
import { formatDate, formatTime } from '@/domain/dates/format-date';
import { getLocalDate } from '@/domain/dates/iso-date';
import { listUndoBackups, type UndoBackup } from '@/services/settings/restore-backup';

type UndoRestoreRowsProps = { onSelect: (backup: UndoBackup) => void };

export function UndoRestoreRows({ onSelect }: UndoRestoreRowsProps) {
  const { files } = useServices();
  const [backups] = useState(() => listUndoBackups(files));
  if (backups.length === 0) return null;

  return (
    <RowGroup>
      {backups.map((backup, index) => (
        <MenuRow
          key={backup.createdAt}
          icon="undo"
          title={index === 0 ? 'Undo last restore' : 'Undo an earlier restore'}
          description={`Your records as on ${formatDate(getLocalDate(backup.createdAt))}, ${formatTime(backup.createdAt)}`}
          onPress={() => onSelect(backup)}
        />
      ))}
    </RowGroup>
  );
}
