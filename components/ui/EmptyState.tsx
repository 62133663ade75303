import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import type { Tone } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const MIN_TALL_SCREEN_HEIGHT = 660;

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
  const isShortScreen = useWindowDimensions().height < MIN_TALL_SCREEN_HEIGHT;
  useAnnouncement(title);

  return (
    <View style={[styles.state, isShortScreen && styles.compact]}>
      <IconBadge icon={icon} tone={tone} size={isShortScreen ? 'large' : 'extraLarge'} />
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
  compact: { gap: SPACING.sm, paddingTop: SPACING.md },
  text: { maxWidth: 340, gap: SPACING.xs },
});
