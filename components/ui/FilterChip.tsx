import { Keyboard } from 'react-native';

import { Chip } from '@/components/ui/Chip';

type FilterChipProps = {
  /** What the chip filters by. It is the label while the filter is off. */
  name: string;
  selectedLabel: string | undefined;
  onPress: () => void;
};

export function formatAnyLabel(name: string): string {
  return `Any ${name.toLowerCase()}`;
}

export function FilterChip({ name, selectedLabel, onPress }: FilterChipProps) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <Chip
      label={selectedLabel ?? name}
      accessibilityLabel={`${name} filter, ${selectedLabel ?? formatAnyLabel(name)}`}
      isSelected={selectedLabel !== undefined}
      trailingIcon="arrow-drop-down"
      onPress={handlePress}
    />
  );
}
