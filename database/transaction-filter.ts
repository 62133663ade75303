import { combineConditions, createCondition, type SqlCondition } from '@/database/sql-condition';
import { UNCATEGORISED_NAME } from '@/domain/business/category';
import type { TransactionFilter } from '@/domain/business/transaction';
import { buildSearchText, parseSearchTerms } from '@/domain/search';

/** Matches `term` against the amount, the note and the category name. */
function createSearchCondition(term: string): SqlCondition {
  const alternatives = [
    'instr(searchText, ?) > 0',
    'categoryId IN (SELECT id FROM categories WHERE instr(categories.searchText, ?) > 0)',
  ];
  if (buildSearchText([UNCATEGORISED_NAME]).includes(term)) alternatives.push('categoryId IS NULL');
  return createCondition(alternatives.join(' OR '), term, term);
}

/** Builds the WHERE condition of a query on the transactions table. */
export function createTransactionCondition(filter: TransactionFilter): SqlCondition {
  const { dateRange, type, categoryId, searchQuery = '' } = filter;
  const conditions = parseSearchTerms(searchQuery).map(createSearchCondition);
  if (dateRange) {
    conditions.push(
      createCondition('date BETWEEN ? AND ?', dateRange.startDate, dateRange.endDate),
    );
  }
  // A category implies its type, and has the narrower index.
  if (categoryId) conditions.push(createCondition('categoryId = ?', categoryId));
  else if (type) conditions.push(createCondition('type = ?', type));
  if (categoryId === null) conditions.push(createCondition('categoryId IS NULL'));
  return combineConditions(conditions);
}
