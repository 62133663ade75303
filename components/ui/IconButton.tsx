import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import type { ColorRole } from '@/constants/colors';
import { RADII, TOUCH_TARGET_SIZE } from '@/constants/layout';

type IconButtonProps = Pick<
  TouchableProps,
  'onPress' | 'onPressIn' | 'onLongPress' | 'disabled'
> & {
  icon: IconName;
  label: string;
  color?: ColorRole;
};

export function IconButton({ icon, label, color, ...touchableProps }: IconButtonProps) {
  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      style={[styles.button, touchableProps.disabled && styles.disabled]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.38 },
});
