import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FittedText } from '@/components/ui/FittedText';
import type { ColorRole } from '@/constants/colors';

type HeadlineFigureProps = { label: string; value: string; color?: ColorRole; caption?: string };

/** One large centred figure under a small uppercase label. */
export function HeadlineFigure({ label, value, color = 'primary', caption }: HeadlineFigureProps) {
  return (
    <View>
      <View accessible role="group" aria-label={`${label} ${value}`}>
        <AppText variant="overline" color="onSurfaceVariant" align="center">
          {label}
        </AppText>
        <FittedText variant="displaySmall" color={color} align="center">
          {value}
        </FittedText>
      </View>
      {caption !== undefined && (
        <AppText variant="labelSmall" color="onSurfaceVariant" align="center">
          {caption}
        </AppText>
      )}
    </View>
  );
}
