import dayjs from 'dayjs';

import { getLocalDate, type IsoDate } from '@/domain/dates/iso-date';
import type { Settings } from '@/domain/settings/settings';

export type RecordCounts = {
  transactionCount: number;
  categoryCount: number;
  historyCount: number;
};

export type BackupMetadata = { createdAt: number; settings: Settings };

/** `metadata` is null for a plain database file, such as one shared from the recovery screen. */
export type BackupContents = { counts: RecordCounts; metadata: BackupMetadata | null };

export type BackupErrorCode = 'notDatabase' | 'damaged' | 'otherApp' | 'newerVersion';

export type BackupInspection =
  { ok: true; contents: BackupContents } | { ok: false; errorCode: BackupErrorCode };

/**
 * How long a transaction goes without a backup before the reminder, and how long a dismissal
 * lasts.
 */
const REMINDER_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;

const FILE_NAME_PREFIX = 'ginti-backup_';

export function isBackupFileName(name: string): boolean {
  return name.startsWith(FILE_NAME_PREFIX);
}

export function formatBackupFileName(timestamp: number): string {
  return `${FILE_NAME_PREFIX}${dayjs(timestamp).format('YYYYMMDD-HHmmss')}.db`;
}

/** "Never", "Today", "Yesterday" or "3 days ago". */
export function formatBackupAge(lastBackupAt: number | null, currentDate: IsoDate): string {
  if (lastBackupAt === null) return 'Never';
  const dayCount = dayjs(currentDate).diff(getLocalDate(lastBackupAt), 'day');
  if (dayCount <= 0) return 'Today';
  return dayCount === 1 ? 'Yesterday' : `${dayCount} days ago`;
}

/** `firstChangeAt` is the time of the oldest add or edit that no backup contains. */
export function isReminderDue(
  firstChangeAt: number | null,
  dismissedAt: number | null,
  timestamp: number,
): boolean {
  if (firstChangeAt === null) return false;
  return timestamp - Math.max(firstChangeAt, dismissedAt ?? 0) >= REMINDER_INTERVAL_MS;
}
