import { FINANCE_TOOL_BADGES } from '@/components/finance/tool-appearance';
import { AppText } from '@/components/ui/AppText';
import type { Badge } from '@/components/ui/IconBadge';
import { ListRow } from '@/components/ui/ListRow';
import { SwipeToDelete } from '@/components/ui/SwipeToDelete';
import { formatTime } from '@/domain/dates/format-date';
import { describeEntry } from '@/domain/history/describe-entry';
import type { HistoryEntry, HistoryTool } from '@/domain/history/history-entry';
import { useNumberFormat } from '@/hooks/useNumberFormat';

const TOOL_BADGES: Record<HistoryTool, Badge> = {
  ...FINANCE_TOOL_BADGES,
  standard: { icon: 'calculate', tone: 'neutral' },
  scientific: { icon: 'functions', tone: 'neutral' },
  txn_add: { icon: 'storefront', tone: 'success' },
  txn_edit: { icon: 'edit', tone: 'tertiary' },
  txn_delete: { icon: 'delete-outline', tone: 'error' },
  export: { icon: 'ios-share', tone: 'primary' },
  import: { icon: 'upload-file', tone: 'primary' },
};

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

type HistoryRowProps = {
  entry: HistoryEntry;
  onOpen: (entry: HistoryEntry) => void;
  onDelete: (entry: HistoryEntry) => void;
};

export function HistoryRow({ entry, onOpen, onDelete }: HistoryRowProps) {
  const description = describeEntry(entry, useNumberFormat());
  const { title, summary } = description ?? { title: entry.title, summary: 'Details unavailable' };
  const timeText = formatTime(entry.createdAt);

  function renderRow(isSwiping: boolean) {
    return (
      <ListRow
        disabled={isSwiping}
        aria-label={`${title}, ${summary}, ${timeText}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onDelete(entry)}
        badge={TOOL_BADGES[entry.tool]}
        title={title}
        summary={summary}
        trailing={
          <AppText variant="labelSmall" color="onSurfaceVariant">
            {timeText}
          </AppText>
        }
        onPress={() => onOpen(entry)}
      />
    );
  }

  return <SwipeToDelete itemId={entry.id} onDelete={() => onDelete(entry)} renderRow={renderRow} />;
}
