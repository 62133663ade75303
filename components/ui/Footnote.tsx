import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SPACING } from '@/constants/layout';

type FootnoteProps = { icon?: IconName; children: string };

export function Footnote({ icon = 'info-outline', children }: FootnoteProps) {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={18} />
      <AppText variant="labelSmall" color="onSurfaceVariant">
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
