import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterBar } from '@/components/ui/FilterBar';
import { SearchField, type SearchFieldProps } from '@/components/ui/SearchField';
import { SPACING } from '@/constants/layout';

type ListControlsProps = SearchFieldProps & { children: ReactNode };

/** The search field and, as `children`, the filter chips above a list. */
export function ListControls({ children, ...searchProps }: ListControlsProps) {
  return (
    <View style={styles.controls}>
      <SearchField {...searchProps} />
      <FilterBar>{children}</FilterBar>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
