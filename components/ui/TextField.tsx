import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput, type AppTextInputProps } from '@/components/ui/AppTextInput';
import { FieldFrame, type FieldProps } from '@/components/ui/FieldFrame';
import { SPACING } from '@/constants/layout';

export type TextFieldProps = FieldProps &
  Omit<AppTextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
    prefix?: string;
    suffix?: string;
    /** A control at the end of the field. */
    trailing?: ReactNode;
  };

export function TextField(props: TextFieldProps) {
  const { label, error, hint, backdrop, prefix, suffix, trailing, ...inputProps } = props;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} error={error} hint={hint} backdrop={backdrop} isFocused={isFocused}>
      {prefix !== undefined && (
        <AppText variant="bodyLarge" color="onSurfaceVariant" style={styles.prefix}>
          {prefix}
        </AppText>
      )}
      <AppTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, prefix !== undefined && styles.inputAfterPrefix]}
      />
      {suffix !== undefined && (
        <AppText color="onSurfaceVariant" style={styles.suffix}>
          {suffix}
        </AppText>
      )}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.sm,
    // iOS ignores paddingVertical on a multiline input.
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  inputAfterPrefix: { paddingLeft: SPACING.xs },
  prefix: { flexShrink: 0, paddingLeft: SPACING.lg },
  suffix: { flexShrink: 0, paddingRight: SPACING.lg },
});
