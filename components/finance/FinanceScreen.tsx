import { Fragment, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  KeyboardController,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { FINANCE_TOOL_BADGES } from '@/components/finance/tool-appearance';
import { SettingsButton } from '@/components/settings/SettingsButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconBadge } from '@/components/ui/IconBadge';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen } from '@/components/ui/Screen';
import { RADII, SPACING } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { FINANCE_TOOL_NAMES } from '@/domain/finance/report';
import type { FinanceFormControls } from '@/hooks/finance/useFinanceForm';

/** Keeps the buttons in view above a result, as a sign that the form is there. */
const RESULT_TOP_MARGIN = 72;

type FinanceScreenProps = {
  form: FinanceFormControls;
  fields: ReactNode;
  /** Shown in place of `children` while there is no current result. */
  placeholder: string;
  children: ReactNode;
};

/** The frame of all nine calculators: fields, Reset and Calculate, then the result. */
export function FinanceScreen({ form, fields, placeholder, children }: FinanceScreenProps) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const revealedCountRef = useRef(0);

  async function revealResult({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (revealedCountRef.current === form.calculationCount) return;
    revealedCountRef.current = form.calculationCount;
    // The scroll view restores its own offset on every frame while the keyboard closes.
    await KeyboardController.dismiss();
    scrollRef.current?.scrollTo({ y: layout.y - RESULT_TOP_MARGIN, animated: !isMotionReduced });
  }

  return (
    <Screen
      title={FINANCE_TOOL_NAMES[form.tool]}
      navigationButton="back"
      actions={<SettingsButton />}
      scrollRef={scrollRef}
    >
      <Fragment key={`fields-${form.resetCount}`}>{fields}</Fragment>
      <ButtonRow>
        <Button variant="tonal" label="Reset" flexGrow={1} onPress={form.resetForm} />
        <Button
          label="Calculate"
          flexGrow={12}
          disabled={!form.canCalculate}
          onPress={form.calculateResult}
        />
      </ButtonRow>
      {form.outcome ? (
        <View key={`result-${form.calculationCount}`} onLayout={revealResult} style={styles.result}>
          {children}
        </View>
      ) : (
        <View style={[styles.placeholder, { borderColor: colors.outline }]}>
          <IconBadge {...FINANCE_TOOL_BADGES[form.tool]} />
          <AppText color="onSurfaceVariant" align="center">
            {placeholder}
          </AppText>
        </View>
      )}
      <LeaveGuard isEdited={form.isEdited && form.outcome === null} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  result: { gap: SPACING.md },
  placeholder: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
});
