import { useQuery } from '@tanstack/react-query';

import { useRepositories } from '@/context/DatabaseContext';

export function useCategories() {
  const { categoryRepo } = useRepositories();
  return useQuery({ queryKey: ['business', 'categories'], queryFn: categoryRepo.listCategories });
}

/** Also counts each category's transactions, which takes time linear in the ledger. */
export function useCategoryUsage() {
  const { categoryRepo } = useRepositories();
  // gcTime 0: an outdated count of 0 would skip the question of where to move transactions.
  return useQuery({
    queryKey: ['business', 'categoryUsage'],
    queryFn: categoryRepo.listCategoryUsage,
    gcTime: 0,
  });
}
