import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import type { ToastMessage } from '@/context/toast-store';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type SnackbarProps = { toast: ToastMessage; onDismiss: () => void };

export function Snackbar({ toast: { text, action }, onDismiss }: SnackbarProps) {
  const { colors } = useTheme();
  const barStyle = [styles.bar, { backgroundColor: colors.inverseSurface }];
  const message = <AppText color="inverseOnSurface">{text}</AppText>;
  useAnnouncement(text);

  function runAction() {
    onDismiss();
    action?.onPress();
  }

  if (!action) return <View style={barStyle}>{message}</View>;

  // The whole bar is the button: toastify merges its content into one accessibility element.
  return (
    <Touchable aria-label={action.label} onPress={runAction} style={[barStyle, styles.fullWidth]}>
      {message}
      <AppText variant="labelLarge" color="inversePrimary" style={styles.action}>
        {action.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.lg,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.field,
  },
  fullWidth: { width: '92%', maxWidth: 360 },
  action: { flexShrink: 0 },
});
