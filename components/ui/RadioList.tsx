import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { SelectionProps } from '@/components/ui/option';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';

export function RadioList<Value>({ options, value, onChange }: SelectionProps<Value>) {
  return (
    <View role="radiogroup">
      {options.map(({ label, description, value: optionValue }, index) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-label={description === undefined ? label : `${label}, ${description}`}
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={styles.option}
          >
            <Icon
              name={isSelected ? 'radio-button-checked' : 'radio-button-unchecked'}
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
            />
            <View style={styles.text}>
              <AppText variant="bodyLarge">{label}</AppText>
              {description !== undefined && (
                <AppText color="onSurfaceVariant">{description}</AppText>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.chip,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
