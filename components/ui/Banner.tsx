import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { Badge } from '@/components/ui/IconBadge';
import { TONES } from '@/constants/colors';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

type BannerProps = Badge & { children: string };

/** A tinted remark that must not be missed. */
export function Banner({ icon, tone, children }: BannerProps) {
  const { colors } = useTheme();

  return (
    <View style={[styles.banner, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon name={icon} size={20} color={TONES[tone].foreground} />
      <AppText>{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, borderRadius: RADII.field },
});
