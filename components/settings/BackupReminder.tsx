import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useIsReminderDue, useRecordBackupEvent } from '@/hooks/settings/useBackupStatus';

export function BackupReminder() {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const dismissal = useRecordBackupEvent('reminderDismissedAt');
  if (!useIsReminderDue()) return null;

  return (
    <View style={[styles.reminder, { backgroundColor: colors.surfaceContainer }]}>
      <Touchable onPress={() => navigation.navigate('Backup')} style={styles.message}>
        <Icon name="save-alt" size={20} />
        <AppText variant="labelSmall" color="onSurfaceVariant">
          Some records are only on this phone.{' '}
          <AppText variant="labelMedium" color="primary">
            Back up
          </AppText>
        </AppText>
      </Touchable>
      <IconButton icon="close" label="Dismiss backup reminder" onPress={() => dismissal.mutate()} />
    </View>
  );
}

const styles = StyleSheet.create({
  reminder: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADII.row,
    overflow: 'hidden',
  },
  message: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
