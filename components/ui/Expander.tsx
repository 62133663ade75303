import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorRole } from '@/constants/colors';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';

type ExpanderProps = {
  title: string;
  titleColor?: ColorRole;
  detail?: string;
  isInitiallyExpanded: boolean;
  children: ReactNode;
};

/** A heading that shows and hides `children`, which are not rendered while hidden. */
export function Expander({
  title,
  titleColor,
  detail,
  isInitiallyExpanded,
  children,
}: ExpanderProps) {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);

  return (
    <>
      <Touchable
        aria-label={detail ? `${title}, ${detail}` : title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.heading}
      >
        <View style={styles.text}>
          <AppText variant="titleSmall" color={titleColor}>
            {title}
          </AppText>
          <AppText variant="labelSmall" color="onSurfaceVariant">
            {detail}
          </AppText>
        </View>
        <Icon name={isExpanded ? 'expand-less' : 'expand-more'} color={titleColor} />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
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
