import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { FAB_SIZE, RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

type FabProps = { label: string; onPress: () => void };

/** The floating + button. */
export function Fab({ label, onPress }: FabProps) {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.fab,
        { backgroundColor: colors.primary, boxShadow: `0 6px 16px ${colors.shadow}` },
      ]}
    >
      <Icon name="add" size={28} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fab: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.row,
  },
});
