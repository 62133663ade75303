import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/layout';

type SectionProps = { title: string; action?: ReactNode; children: ReactNode };

/** A titled part of a scrolling screen. */
export function Section({ title, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <SectionHeading title={title}>{action}</SectionHeading>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingVertical: SPACING.xs },
  heading: { paddingLeft: SPACING.xs },
});
