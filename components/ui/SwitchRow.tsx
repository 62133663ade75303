import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { GroupRow, type GroupRowProps } from '@/components/ui/GroupRow';
import { Touchable } from '@/components/ui/Touchable';
import { RADII } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useSlidingPill } from '@/hooks/useSlidingPill';

const THUMB_SIZE = 21;

type SwitchRowProps = Pick<GroupRowProps, 'icon' | 'title'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

/** A row that is one Material 3 switch. React Native's own Switch has the Material 2 shape. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  const thumbStyle = useSlidingPill(isOn ? 1 : 0, 2);
  const trackColors = isOn
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceContainerHigh, borderColor: colors.outline };

  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
    >
      <GroupRow {...rowProps}>
        <View style={[styles.track, trackColors]}>
          <View style={styles.thumbRange}>
            <Animated.View
              style={[
                styles.thumb,
                { backgroundColor: isOn ? colors.onPrimary : colors.outline },
                thumbStyle,
              ]}
            />
          </View>
        </View>
      </GroupRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: RADII.full, borderWidth: 2 },
  thumbRange: { width: THUMB_SIZE * 2, height: THUMB_SIZE },
  thumb: { height: THUMB_SIZE, borderRadius: RADII.full },
});
