import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import type { SelectionProps } from '@/components/ui/option';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { SPACING } from '@/constants/layout';

type ChoiceChipsProps<Value> = SelectionProps<Value> & {
  title: string;
  /** Further chips after the options. */
  children?: ReactNode;
};

export function ChoiceChips<Value>({
  title,
  options,
  value,
  onChange,
  children,
}: ChoiceChipsProps<Value>) {
  return (
    <View>
      <SectionHeading title={title} />
      <View style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            leadingIcon={option.value === value ? 'check' : undefined}
            onPress={() => onChange(option.value)}
          />
        ))}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
