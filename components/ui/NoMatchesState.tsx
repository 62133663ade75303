import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';

type NoMatchesStateProps = { onClear: () => void };

export function NoMatchesState({ onClear }: NoMatchesStateProps) {
  return (
    <EmptyState icon="search-off" title="No matches">
      <Button variant="tonal" label="Clear search and filters" onPress={onClear} />
    </EmptyState>
  );
}
