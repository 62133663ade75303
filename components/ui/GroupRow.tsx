import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import type { ColorRole, Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';

/** Larger text needs the badge's width to keep words whole. */
const MAX_FONT_SCALE_WITH_BADGE = 1.5;

export type GroupRowProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  titleColor?: ColorRole;
  description?: string;
  value?: string;
  /** Controls at the end of the row. */
  children?: ReactNode;
};

/** The layout of a row in a RowGroup. */
export function GroupRow({
  icon,
  tone = 'neutral',
  title,
  titleColor,
  description,
  value,
  children,
}: GroupRowProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      {fontScale <= MAX_FONT_SCALE_WITH_BADGE && <IconBadge icon={icon} tone={tone} size="small" />}
      <View style={styles.text}>
        <View style={styles.titleLine}>
          <AppText variant="titleSmall" color={titleColor}>
            {title}
          </AppText>
          {value !== undefined && <AppText color="onSurfaceVariant">{value}</AppText>}
        </View>
        {description !== undefined && (
          <AppText variant="labelSmall" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.md },
  text: { flex: 1, paddingLeft: SPACING.md, paddingRight: SPACING.sm, paddingVertical: 10 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
