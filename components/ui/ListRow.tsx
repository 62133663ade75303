import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useSurfaceStyle } from '@/components/ui/Card';
import { IconBadge, type Badge } from '@/components/ui/IconBadge';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';

export const LIST_ROW_GAP = 6;

/** Below this width for the title, `trailing` moves to its own line. */
const MIN_TEXT_WIDTH = 104;

type ListRowProps = Omit<TouchableProps, 'style' | 'children'> & {
  badge: Badge;
  title: string;
  summary: string;
  /** Limits a summary that ends in free text. A summary with numbers is never cut. */
  maxSummaryLines?: number;
  trailing: ReactNode;
};

/** A card row: icon badge, title, summary and a trailing value. */
export function ListRow({
  badge,
  title,
  summary,
  maxSummaryLines,
  trailing,
  ...touchableProps
}: ListRowProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <Touchable {...touchableProps} style={[styles.row, useSurfaceStyle()]}>
      <IconBadge {...badge} />
      <View style={styles.content}>
        <View style={[styles.text, { width: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="titleSmall">{title}</AppText>
          <AppText variant="labelSmall" color="onSurfaceVariant" numberOfLines={maxSummaryLines}>
            {summary}
          </AppText>
        </View>
        {trailing}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: LIST_ROW_GAP,
    padding: 10,
    paddingRight: 14,
    borderRadius: RADII.row,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
