import type { Database, SqlExecutor } from '@/database/connection';
import type { RowIdentitySource } from '@/database/row-identity';
import { combineConditions, createCondition, type SqlCondition } from '@/database/sql-condition';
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
  addEntry: (draft: HistoryEntryDraft) => Promise<void>;
};

export async function insertHistoryEntry(
  executor: SqlExecutor,
  identity: RowIdentitySource,
  { category, tool, title, inputs, result, searchText }: HistoryEntryDraft,
): Promise<void> {
  const id = identity.generateId();
  const createdAt = identity.clock.getTimestamp();
  await executor.runStatement(
    `INSERT INTO history (id, category, tool, title, inputs, result, searchText, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, category, tool, title, inputs, result, searchText, createdAt],
  );
}

function listFilterConditions(filter: HistoryFilter): SqlCondition[] {
  const { category, tool, dateRange, searchQuery = '' } = filter;
  const conditions = parseSearchTerms(searchQuery).map((term) =>
    createCondition('instr(searchText, ?) > 0', term),
  );
  if (category) conditions.push(createCondition('category = ?', category));
  if (tool) conditions.push(createCondition('tool = ?', tool));
  if (dateRange) {
    conditions.push(
      createCondition('createdAt >= ?', getDayStartTimestamp(dateRange.startDate)),
      createCondition('createdAt < ?', getDayStartTimestamp(addDays(dateRange.endDate, 1))),
    );
  }
  return conditions;
}

export function createHistoryRepo(database: Database, identity: RowIdentitySource): HistoryRepo {
  return {
    listEntries(filter, { limit, after }) {
      const conditions = listFilterConditions(filter);
      if (after) {
        conditions.unshift(
          createCondition('(createdAt, sequence) < (?, ?)', after.createdAt, after.sequence),
        );
      }
      const where = combineConditions(conditions);
      return database.selectRows(
        `SELECT * FROM history WHERE ${where.sql} ORDER BY createdAt DESC, sequence DESC LIMIT ?`,
        [...where.parameters, limit],
      );
    },

    addEntry: (draft) => insertHistoryEntry(database, identity, draft),
  };
}
