import { PromptDialog } from '@/components/ui/PromptDialog';
import { parseCategoryName, type Category } from '@/domain/business/category';
import type { TransactionType } from '@/domain/business/transaction';
import { useAddCategory, useRenameCategory } from '@/hooks/business/useCategoryMutations';

const NAME_FIELD = { label: 'Category name', autoCapitalize: 'words' } as const;

type NameDialogProps = {
  /** The other categories of the same type. */
  siblings: Category[];
  onDismiss: () => void;
};

type AddCategoryDialogProps = NameDialogProps & {
  type: TransactionType;
  onAdded?: (id: string) => void;
};

export function AddCategoryDialog({ type, siblings, onAdded, onDismiss }: AddCategoryDialogProps) {
  const addition = useAddCategory(type, ({ id }) => {
    onAdded?.(id);
    onDismiss();
  });

  return (
    <PromptDialog
      title={`New ${type} category`}
      field={NAME_FIELD}
      submitLabel="Add"
      isBusy={addition.isPending}
      parseText={(text) => parseCategoryName(text, siblings)}
      onSubmit={addition.mutate}
      onDismiss={onDismiss}
    />
  );
}

type RenameCategoryDialogProps = NameDialogProps & { category: Category };

export function RenameCategoryDialog({ category, siblings, onDismiss }: RenameCategoryDialogProps) {
  const renaming = useRenameCategory(category.id, onDismiss);

  return (
    <PromptDialog
      title="Rename category"
      field={NAME_FIELD}
      initialText={category.name}
      submitLabel="Rename"
      isBusy={renaming.isPending}
      parseText={(text) => parseCategoryName(text, siblings)}
      onSubmit={renaming.mutate}
      onDismiss={onDismiss}
    />
  );
}
