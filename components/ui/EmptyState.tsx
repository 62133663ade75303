import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type EmptyStateProps = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The next action. */
  children?: ReactNode;
};

/** The layout of every empty, failed and finished state. */
export function EmptyState({ icon, tone = 'primary', title, message, children }: EmptyStateProps) {
  useAnnouncement(title);

  return (
    <View style={styles.state}>
      <IconBadge icon={icon} tone={tone} size="extraLarge" />
      <View style={styles.text}>
        <AppText variant="titleSmall" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="onSurfaceVariant" align="center">
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.sm,
    paddingTop: SPACING.xxl,
    paddingBottom: SPACING.lg,
  },
  text: { maxWidth: 340, gap: SPACING.xs },
});
