import type { Database, SqlExecutor } from '@/database/connection';
import type { RowIdentitySource } from '@/database/row-identity';
import {
  combineConditions,
  countMatchingRows,
  createCondition,
  type SqlCondition,
} from '@/database/sql-condition';
import { addDays, getDayStartTimestamp } from '@/domain/dates/iso-date';
import type { HistoryEntry, HistoryEntryDraft } from '@/domain/history/history-entry';
import type { HistoryFilter } from '@/domain/history/history-filter';
import { parseSearchTerms } from '@/domain/search';

type HistoryPage = {
  limit: number;
  /** The last entry of the previous page. */
  after?: Pick<HistoryEntry, 'createdAt' | 'sequence'>;
};

export type HistoryRepo = {
  /** Returns one page of the matching entries, newest first. */
  listEntries: (filter: HistoryFilter, page: HistoryPage) => Promise<HistoryEntry[]>;
  countEntries: (filter: HistoryFilter) => Promise<number>;
  addEntry: (draft: HistoryEntryDraft) => Promise<void>;
  /** Adds nothing when the newest entry of the draft's category has the same result. */
  addEntryUnlessRepeated: (draft: HistoryEntryDraft) => Promise<void>;
  deleteEntry: (id: string) => Promise<void>;
  /** Undoes `deleteEntry`. */
  restoreEntry: (entry: HistoryEntry) => Promise<void>;
  clearEntries: (filter: HistoryFilter) => Promise<void>;
};

const COLUMNS = [
  'sequence',
  'id',
  'category',
  'tool',
  'title',
  'inputs',
  'result',
  'searchText',
  'createdAt',
] as const;

/** An entry without a `sequence` takes the next one. */
export async function insertHistoryEntries(
  executor: SqlExecutor,
  entries: (Omit<HistoryEntry, 'sequence'> & { sequence?: number })[],
): Promise<void> {
  await executor.runStatement(
    `INSERT INTO history (${COLUMNS.join(', ')})
     VALUES ${entries.map(() => '(?, ?, ?, ?, ?, ?, ?, ?, ?)').join(', ')}`,
    entries.flatMap((entry) => COLUMNS.map((column) => entry[column] ?? null)),
  );
}

export function insertHistoryEntry(
  executor: SqlExecutor,
  { clock, generateId }: RowIdentitySource,
  draft: HistoryEntryDraft,
): Promise<void> {
  return insertHistoryEntries(executor, [
    { ...draft, id: generateId(), createdAt: clock.getTimestamp() },
  ]);
}

function createHistoryCondition(filter: HistoryFilter): SqlCondition {
  const { category, tool, dateRange, searchQuery = '' } = filter;
  const conditions = parseSearchTerms(searchQuery).map((term) =>
    createCondition('instr(searchText, ?) > 0', term),
  );
  // A tool implies its category, and has the narrower index.
  if (tool) conditions.push(createCondition('tool = ?', tool));
  else if (category) conditions.push(createCondition('category = ?', category));
  if (dateRange) {
    conditions.push(
      createCondition('createdAt >= ?', getDayStartTimestamp(dateRange.startDate)),
      createCondition('createdAt < ?', getDayStartTimestamp(addDays(dateRange.endDate, 1))),
    );
  }
  return combineConditions(conditions);
}

function selectEntries(
  executor: SqlExecutor,
  filter: HistoryFilter,
  { limit, after }: HistoryPage,
): Promise<HistoryEntry[]> {
  const conditions = [createHistoryCondition(filter)];
  if (after) {
    conditions.unshift(
      createCondition('(createdAt, sequence) < (?, ?)', after.createdAt, after.sequence),
    );
  }
  const where = combineConditions(conditions);
  return executor.selectRows(
    `SELECT * FROM history WHERE ${where.sql} ORDER BY createdAt DESC, sequence DESC LIMIT ?`,
    [...where.parameters, limit],
  );
}

export function createHistoryRepo(database: Database, identity: RowIdentitySource): HistoryRepo {
  return {
    listEntries: (filter, page) => selectEntries(database, filter, page),

    countEntries: (filter) =>
      countMatchingRows(database, 'history', createHistoryCondition(filter)),

    addEntry: (draft) => insertHistoryEntry(database, identity, draft),

    addEntryUnlessRepeated: (draft) =>
      database.runTransaction(async (executor) => {
        const [newest] = await selectEntries(executor, { category: draft.category }, { limit: 1 });
        if (newest?.result !== draft.result) await insertHistoryEntry(executor, identity, draft);
      }),

    async deleteEntry(id) {
      await database.runStatement('DELETE FROM history WHERE id = ?', [id]);
    },

    // AUTOINCREMENT never reuses a sequence, so the entry returns to its former position.
    restoreEntry: (entry) => insertHistoryEntries(database, [entry]),

    async clearEntries(filter) {
      const where = createHistoryCondition(filter);
      await database.runStatement(`DELETE FROM history WHERE ${where.sql}`, where.parameters);
    },
  };
}
