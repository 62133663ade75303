import { StyleSheet, View } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import type { TextVariant } from '@/constants/typography';
import { useFittedFont } from '@/hooks/useFittedFont';

type FittedTextProps = Omit<AppTextProps, 'style'> & {
  variant: TextVariant;
  maxFontScale?: number;
  /** The text to fit in place of `children`, so that neighbouring labels share one size. */
  sizingText?: string;
  children: string;
};

/** Text that shrinks to the width of its parent, and wraps below the minimum size. */
export function FittedText({ maxFontScale, sizingText, ...textProps }: FittedTextProps) {
  const { variant, children } = textProps;
  const { font, onLayout } = useFittedFont(sizingText ?? children, { variant, maxFontScale });

  return (
    <View style={styles.container} onLayout={onLayout}>
      <AppText {...textProps} allowFontScaling={false} style={font} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignSelf: 'stretch' } });
