import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { TONES, type Tone } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

export type Badge = { icon: IconName; tone: Tone };

const SIZES = {
  small: { boxSize: 36, iconSize: 20, borderRadius: 12 },
  medium: { boxSize: 40, iconSize: 20, borderRadius: 13 },
  large: { boxSize: 48, iconSize: 24, borderRadius: 16 },
  extraLarge: { boxSize: 80, iconSize: 38, borderRadius: 28 },
};

type IconBadgeProps = Badge & { size?: keyof typeof SIZES };

export function IconBadge({ icon, tone, size = 'medium' }: IconBadgeProps) {
  const { colors } = useTheme();
  const { boxSize, iconSize, borderRadius } = SIZES[size];
  const backgroundColor = colors[TONES[tone].background];

  return (
    <View
      style={[styles.badge, { width: boxSize, height: boxSize, borderRadius, backgroundColor }]}
    >
      <Icon name={icon} size={iconSize} color={TONES[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
