import { TYPE_OPTIONS } from '@/components/business/transaction-appearance';
import type { Option } from '@/components/ui/option';
import { OptionFilter } from '@/components/ui/OptionFilter';
import { UNCATEGORISED_NAME } from '@/domain/business/category';
import { TRANSACTION_TYPE_LABELS, type ClassificationFilter } from '@/domain/business/transaction';
import { useCategories } from '@/hooks/business/useCategories';

type ClassificationFiltersProps = {
  filter: ClassificationFilter;
  onChange: (filter: ClassificationFilter) => void;
};

/**
 * The type and category chips. Changing the type clears the category, which belongs to one type.
 */
export function ClassificationFilters({ filter, onChange }: ClassificationFiltersProps) {
  const { data: categories = [] } = useCategories();
  const categoryOptions: Option<string | null>[] = categories
    .filter(({ type }) => filter.type === undefined || type === filter.type)
    .map(({ id, name, type }) => ({
      value: id,
      label: name,
      description: TRANSACTION_TYPE_LABELS[type],
    }));

  return (
    <>
      <OptionFilter
        name="Type"
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => onChange({ type })}
      />
      <OptionFilter
        name="Category"
        options={[...categoryOptions, { value: null, label: UNCATEGORISED_NAME }]}
        value={filter.categoryId}
        onChange={(categoryId) => onChange({ ...filter, categoryId })}
      />
    </>
  );
}
