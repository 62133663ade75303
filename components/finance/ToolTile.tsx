import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { FINANCE_TOOL_BADGES } from '@/components/finance/tool-appearance';
import { AppText } from '@/components/ui/AppText';
import { useSurfaceStyle } from '@/components/ui/Card';
import { FittedText } from '@/components/ui/FittedText';
import { IconBadge } from '@/components/ui/IconBadge';
import { Touchable } from '@/components/ui/Touchable';
import { RADII, SPACING } from '@/constants/layout';
import { FINANCE_TOOL_NAMES } from '@/domain/finance/report';
import type { FinanceTool } from '@/domain/history/history-entry';
import { findLongestText } from '@/domain/text';
import type { FinanceStackParams } from '@/types/navigation';

/** Every name is sized so that the longest word of any name stays on one line. */
const LONGEST_WORD = findLongestText(
  Object.values(FINANCE_TOOL_NAMES).flatMap((name) => name.split(' ')),
);

type ToolTileProps = { tool: FinanceTool; description: string };

export function ToolTile({ tool, description }: ToolTileProps) {
  const navigation = useNavigation<NavigationProp<FinanceStackParams>>();

  return (
    <Touchable
      aria-label={FINANCE_TOOL_NAMES[tool]}
      accessibilityHint={description}
      onPress={() => navigation.navigate(tool)}
      style={[styles.tile, useSurfaceStyle()]}
    >
      <IconBadge {...FINANCE_TOOL_BADGES[tool]} size="large" />
      <View>
        <FittedText variant="titleSmall" sizingText={LONGEST_WORD}>
          {FINANCE_TOOL_NAMES[tool]}
        </FittedText>
        <AppText variant="labelSmall" color="onSurfaceVariant">
          {description}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 148,
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 2,
    borderRadius: RADII.card,
  },
});
