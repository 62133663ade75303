import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONT_FAMILIES, TYPOGRAPHY } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

export type AppTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A bare input in the theme's colours. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps) {
  const { colors, colorScheme } = useTheme();

  return (
    <TextInput
      // iOS number pads have no return key. With this type React Native adds a Done bar to them.
      returnKeyType="done"
      keyboardAppearance={colorScheme}
      cursorColor={colors.primary}
      placeholderTextColor={colors.onSurfaceVariant}
      autoComplete="off"
      {...inputProps}
      style={[styles.input, { color: colors.onSurface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    minWidth: 0,
    padding: 0,
    fontFamily: FONT_FAMILIES.semiBold,
    fontSize: TYPOGRAPHY.bodyLarge.fontSize,
  },
});
