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
export function Touchable(props: TouchableProps) {
  // Android re-enables a view only for an explicit false, never for undefined.
  const { role = 'button', disabled = false, style, pressedStyle, ...pressableProps } = props;
  const { colors } = useTheme();

  return (
    <Pressable
      // iOS has no trait for a tab, and would read one as plain text.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      disabled={disabled}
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
