import { useState } from 'react';

import { AddCategoryDialog } from '@/components/business/CategoryNameDialogs';
import { CategoryRow } from '@/components/business/CategoryRow';
import { TYPE_OPTIONS } from '@/components/business/transaction-appearance';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryFallback } from '@/components/ui/QueryFallback';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { TransactionType } from '@/domain/business/transaction';
import { useCategoryUsage } from '@/hooks/business/useCategories';
import { useDisclosure } from '@/hooks/useDisclosure';

export function CategoriesScreen() {
  const [type, setType] = useState<TransactionType>('sale');
  const addDialog = useDisclosure();
  const query = useCategoryUsage();
  const categories = query.data?.filter((category) => category.type === type) ?? [];

  return (
    <Screen
      title="Categories"
      navigationButton="back"
      footer={
        <Button
          icon="add"
          label="Add category"
          disabled={!query.isSuccess}
          onPress={addDialog.onOpen}
        />
      }
    >
      <SegmentedControl label="Type" options={TYPE_OPTIONS} value={type} onChange={setType} />
      {!query.isSuccess && <QueryFallback query={query} />}
      {query.isSuccess && categories.length === 0 && (
        <EmptyState
          icon="category"
          title={`No ${type} categories yet.`}
          message="Add one to see it in your summaries."
        />
      )}
      {query.isSuccess && categories.length > 0 && (
        <RowGroup>
          {categories.map((category) => (
            <CategoryRow
              key={category.id}
              category={category}
              siblings={categories.filter((sibling) => sibling !== category)}
            />
          ))}
        </RowGroup>
      )}
      {addDialog.isOpen && (
        <AddCategoryDialog type={type} siblings={categories} onDismiss={addDialog.onClose} />
      )}
    </Screen>
  );
}
