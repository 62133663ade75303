import { useRepositories } from '@/context/DatabaseContext';
import { useStores } from '@/context/StoresContext';
import type { Category } from '@/domain/business/category';
import type { ClassificationFilter, TransactionType } from '@/domain/business/transaction';
import { LEDGER_SCOPES, useTask } from '@/hooks/useTask';

export function useAddCategory(type: TransactionType, onSuccess: (category: Category) => void) {
  const { categoryRepo } = useRepositories();
  const mutationFn = (name: string) => categoryRepo.addCategory({ name, type });
  return useTask({ mutationFn, scopes: LEDGER_SCOPES, onSuccess });
}

export function useRenameCategory(id: string, onSuccess: () => void) {
  const { categoryRepo } = useRepositories();
  const mutationFn = (name: string) => categoryRepo.renameCategory(id, name);
  return useTask({ mutationFn, scopes: LEDGER_SCOPES, onSuccess });
}

export function useDeleteCategory(id: string, onDeleted: () => void) {
  const { categoryRepo } = useRepositories();
  const { businessStore } = useStores();

  /** A filter on the deleted category would match nothing, with no chip to turn it off. */
  function removeFromFilters<Filters extends { classification: ClassificationFilter }>(
    filters: Filters,
  ) {
    return filters.classification.categoryId === id ? { ...filters, classification: {} } : filters;
  }

  return useTask({
    mutationFn: (replacementId: string | null) => categoryRepo.deleteCategory(id, replacementId),
    scopes: LEDGER_SCOPES,
    onSuccess() {
      businessStore.setState(({ ledger, summary }) => ({
        ledger: removeFromFilters(ledger),
        summary: removeFromFilters(summary),
      }));
      onDeleted();
    },
  });
}
