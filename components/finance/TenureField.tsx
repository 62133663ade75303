import { StyleSheet } from 'react-native';

import { NumberField, type NumberFieldProps } from '@/components/finance/NumberField';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import type { TenureValue } from '@/domain/finance/forms/fields';

type TenureFieldProps = Pick<NumberFieldProps, 'label' | 'aria-label' | 'error'> & {
  value: TenureValue;
  onChange: (value: TenureValue) => void;
};

/** A duration with a button that switches its unit between months and years. */
export function TenureField({ value, onChange, ...fieldProps }: TenureFieldProps) {
  const otherUnit = value.unit === 'months' ? 'years' : 'months';

  return (
    <NumberField
      {...fieldProps}
      value={value.text}
      onChange={(text) => onChange({ ...value, text })}
      trailing={
        <Touchable
          aria-label={`In ${value.unit}, switch to ${otherUnit}`}
          onPress={() => onChange({ ...value, unit: otherUnit })}
          style={styles.unit}
        >
          <AppText variant="labelLarge" color="primary">
            {value.unit}
          </AppText>
          <Icon name="unfold-more" size={18} color="primary" />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({
  unit: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field,
  },
});
