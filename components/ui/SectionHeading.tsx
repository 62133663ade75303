import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';

type SectionHeadingProps = {
  title: string;
  /** Adds the spacing of a heading between list rows. */
  isInList?: boolean;
  /** Shown at the end of the line. */
  children?: ReactNode;
};

export function SectionHeading({ title, isInList, children }: SectionHeadingProps) {
  return (
    <View style={[styles.heading, isInList && styles.inList]}>
      <AppText role="heading" variant="overline" color="onSurfaceVariant">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  inList: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
