import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

type ChipProps = {
  label: string;
  accessibilityLabel?: string;
  role?: 'button' | 'radio';
  isSelected?: boolean;
  isDense?: boolean;
  maxFontScale?: number;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  onPress: () => void;
};

/** The touch target is taller than the visible chip, so the chip draws its own pressed state. */
export function Chip(props: ChipProps) {
  const { label, role = 'button', isSelected = false, isDense, leadingIcon, trailingIcon } = props;
  const { colors } = useTheme();
  const color = isSelected ? 'onPrimaryContainer' : 'onSurface';
  const backgroundColor = isSelected ? colors.primaryContainer : colors.surface;
  const borderColor = isSelected ? colors.primaryContainer : colors.surfaceContainerHigh;

  return (
    <Pressable
      role={role}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={role === 'radio' ? isSelected : undefined}
      onPress={() => props.onPress()}
      style={styles.target}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.chip,
            isDense && styles.dense,
            {
              borderColor,
              backgroundColor: pressed ? colors.surfaceContainerHigh : backgroundColor,
            },
          ]}
        >
          {leadingIcon && (
            <Icon name={leadingIcon} size={18} color={isSelected ? color : 'primary'} />
          )}
          <AppText variant="labelMedium" color={color} maxFontSizeMultiplier={props.maxFontScale}>
            {label}
          </AppText>
          {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET_SIZE, maxWidth: '100%', paddingVertical: 6 },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
    borderWidth: 1,
  },
  dense: { paddingHorizontal: SPACING.sm },
});
