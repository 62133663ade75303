import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons';

import type { ColorRole } from '@/constants/colors';
import { useTheme } from '@/context/ThemeContext';

export type IconName = MaterialIconsIconName;

type IconProps = { name: IconName; size?: number; color?: ColorRole };

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 24, color = 'onSurfaceVariant' }: IconProps) {
  const { colors } = useTheme();

  // The fixed box keeps the layout still while the icon font loads.
  const box = { width: size, height: size, lineHeight: size };
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} style={box} />;
}
