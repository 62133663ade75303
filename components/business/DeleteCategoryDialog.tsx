import { useState } from 'react';

import { createCategoryOptions } from '@/components/business/category-options';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { RadioList } from '@/components/ui/RadioList';
import type { Category, CategoryUsage } from '@/domain/business/category';
import { formatCount } from '@/domain/numbers/format-number';
import { useDeleteCategory } from '@/hooks/business/useCategoryMutations';
import { useNumberFormat } from '@/hooks/useNumberFormat';

type DeleteCategoryDialogProps = {
  category: CategoryUsage;
  siblings: Category[];
  onDismiss: () => void;
};

export function DeleteCategoryDialog({ category, siblings, onDismiss }: DeleteCategoryDialogProps) {
  const [replacementId, setReplacementId] = useState<string | null>(null);
  const deletion = useDeleteCategory(category.id, onDismiss);
  const countText = formatCount(category.transactionCount, 'transaction', useNumberFormat());
  const isInUse = category.transactionCount > 0;

  return (
    <Dialog
      title={`Delete “${category.name}”?`}
      message={isInUse ? `Move its ${countText} to:` : 'No transactions use this category.'}
      action={
        <Button
          variant="destructive"
          label={isInUse ? 'Move and delete' : 'Delete'}
          isBusy={deletion.isPending}
          onPress={() => deletion.mutate(replacementId)}
        />
      }
      onDismiss={onDismiss}
    >
      {isInUse && (
        <RadioList
          options={createCategoryOptions(siblings)}
          value={replacementId}
          onChange={setReplacementId}
        />
      )}
    </Dialog>
  );
}
