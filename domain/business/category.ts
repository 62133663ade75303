import type { TransactionType } from '@/domain/business/transaction';
import { acceptField, rejectField, type FieldResult } from '@/domain/field-result';
import { countCharacters } from '@/domain/text';

export type CategoryDraft = { name: string; type: TransactionType };
export type Category = CategoryDraft & { id: string; createdAt: number };
export type CategoryUsage = Category & { transactionCount: number };

export const DEFAULT_CATEGORY_NAME = 'General';

/** The label of a null category. No category can have this name. */
export const UNCATEGORISED_NAME = 'Uncategorised';

const MAX_CATEGORY_NAME_LENGTH = 30;

/** Names with equal keys are duplicates. SQLite's NOCASE would fold ASCII letters only. */
export function getCategoryNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Trims and validates a name. `siblings` are the other categories of the same type. */
export function parseCategoryName(text: string, siblings: CategoryDraft[]): FieldResult<string> {
  const name = text.trim();
  if (name === '') return rejectField('Enter a name');
  if (countCharacters(name) > MAX_CATEGORY_NAME_LENGTH) {
    return rejectField(`Use at most ${MAX_CATEGORY_NAME_LENGTH} characters`);
  }

  const nameKey = getCategoryNameKey(name);
  if (nameKey === getCategoryNameKey(UNCATEGORISED_NAME)) {
    return rejectField(`“${UNCATEGORISED_NAME}” is kept for transactions with no category`);
  }
  const duplicate = siblings.find((sibling) => getCategoryNameKey(sibling.name) === nameKey);
  return duplicate ? rejectField(`“${duplicate.name}” already exists`) : acceptField(name);
}
