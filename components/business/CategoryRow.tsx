import { RenameCategoryDialog } from '@/components/business/CategoryNameDialogs';
import { DeleteCategoryDialog } from '@/components/business/DeleteCategoryDialog';
import { TYPE_APPEARANCE } from '@/components/business/transaction-appearance';
import { GroupRow } from '@/components/ui/GroupRow';
import { IconButton } from '@/components/ui/IconButton';
import type { Category, CategoryUsage } from '@/domain/business/category';
import { formatCount } from '@/domain/numbers/format-number';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useNumberFormat } from '@/hooks/useNumberFormat';

type CategoryRowProps = { category: CategoryUsage; siblings: Category[] };

export function CategoryRow(props: CategoryRowProps) {
  const { name, type, transactionCount } = props.category;
  const renameDialog = useDisclosure();
  const deleteDialog = useDisclosure();

  return (
    <GroupRow
      icon="label"
      tone={TYPE_APPEARANCE[type].tone}
      title={name}
      description={formatCount(transactionCount, 'transaction', useNumberFormat())}
    >
      <IconButton icon="edit" label={`Rename ${name}`} onPress={renameDialog.onOpen} />
      <IconButton icon="delete-outline" label={`Delete ${name}`} onPress={deleteDialog.onOpen} />
      {renameDialog.isOpen && <RenameCategoryDialog {...props} onDismiss={renameDialog.onClose} />}
      {deleteDialog.isOpen && <DeleteCategoryDialog {...props} onDismiss={deleteDialog.onClose} />}
    </GroupRow>
  );
}
