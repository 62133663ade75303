import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';

import type { Colors } from '@/constants/colors';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';

type DatePickerDialogProps = {
  colors: Colors;
  onConfirm: () => void;
  onDismiss: () => void;
  children: ReactNode;
};

/** Presents a date control that has no dialog of its own. */
export function DatePickerDialog({
  colors,
  onConfirm,
  onDismiss,
  children,
}: DatePickerDialogProps) {
  const actions = [
    { label: 'Cancel', onPress: onDismiss },
    { label: 'OK', onPress: onConfirm },
  ];

  return (
    <Modal transparent animationType="fade" aria-label="Choose a date" onRequestClose={onDismiss}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Text role="heading" style={[styles.title, { color: colors.onSurface }]}>
            Choose a date
          </Text>
          {children}
          <View style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Pressable
                key={label}
                role="button"
                onPress={onPress}
                style={({ pressed }) => [styles.action, pressed && styles.pressed]}
              >
                <Text style={[TYPOGRAPHY.titleSmall, { color: colors.primary }]}>{label}</Text>
              </Pressable>
            ))}
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: { borderRadius: RADII.dialog, padding: SPACING.sm },
  title: { ...TYPOGRAPHY.titleMedium, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
  action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
  pressed: { opacity: 0.6 },
});
