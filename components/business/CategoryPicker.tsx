import { createCategoryOptions } from '@/components/business/category-options';
import { AddCategoryDialog } from '@/components/business/CategoryNameDialogs';
import { Chip } from '@/components/ui/Chip';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { QueryFallback } from '@/components/ui/QueryFallback';
import type { TransactionType } from '@/domain/business/transaction';
import { useCategories } from '@/hooks/business/useCategories';
import { useDisclosure } from '@/hooks/useDisclosure';

type CategoryPickerProps = {
  type: TransactionType;
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
};

export function CategoryPicker({ type, categoryId, onChange }: CategoryPickerProps) {
  const query = useCategories();
  const addDialog = useDisclosure();
  if (!query.isSuccess) return <QueryFallback query={query} />;

  const categories = query.data.filter((category) => category.type === type);
  return (
    <ChoiceChips
      title="Category"
      options={createCategoryOptions(categories)}
      value={categoryId}
      onChange={onChange}
    >
      <Chip leadingIcon="add" label="New category…" onPress={addDialog.onOpen} />
      {addDialog.isOpen && (
        <AddCategoryDialog
          type={type}
          siblings={categories}
          onAdded={onChange}
          onDismiss={addDialog.onClose}
        />
      )}
    </ChoiceChips>
  );
}
