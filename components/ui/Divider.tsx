import { View } from 'react-native';

import { useTheme } from '@/context/ThemeContext';

type DividerProps = { inset?: number };

export function Divider({ inset }: DividerProps) {
  const { colors } = useTheme();
  return (
    <View style={{ height: 1, marginHorizontal: inset, backgroundColor: colors.outlineVariant }} />
  );
}
