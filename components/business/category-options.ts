import type { Option } from '@/components/ui/option';
import { UNCATEGORISED_NAME, type Category } from '@/domain/business/category';

/** Lists `categories` and then Uncategorised, whose value is null. */
export function createCategoryOptions(categories: Category[]): Option<string | null>[] {
  return [
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
    { value: null, label: UNCATEGORISED_NAME },
  ];
}
