import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '@/context/ThemeContext';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
  pressedStyle?: StyleProp<ViewStyle>;
};

/** The base of every control: a ripple on Android and reduced opacity elsewhere. */
export function Touchable({ style, pressedStyle, ...pressableProps }: TouchableProps) {
  const { colors } = useTheme();

  return (
    <Pressable
      role="button"
      android_ripple={{ color: colors.ripple, foreground: true }}
      {...pressableProps}
      style={({ pressed }) => [styles.clipped, style, pressed && [styles.pressed, pressedStyle]]}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  pressed: { opacity: Platform.OS === 'android' ? 1 : 0.7 },
});
