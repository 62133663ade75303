import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

type QueryFallbackProps = {
  query: { status: 'pending' | 'error' | 'success'; refetch: () => unknown };
};

/** Takes the place of the content of a query that is loading or has failed. */
export function QueryFallback({ query }: QueryFallbackProps) {
  const { colors } = useTheme();

  if (query.status !== 'error') {
    return (
      <View accessible role="progressbar" aria-label="Loading" style={styles.spinner}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      </View>
    );
  }
  return (
    <EmptyState icon="error-outline" tone="error" title="Could not load">
      <Button variant="tonal" icon="refresh" label="Retry" onPress={query.refetch} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.xxl } });
