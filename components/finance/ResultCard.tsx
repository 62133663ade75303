import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReportLines } from '@/components/finance/ReportLines';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { HeadlineFigure } from '@/components/ui/HeadlineFigure';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import type { ColorRole } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { formatReportText, formatReportValue } from '@/domain/finance/report';
import type { FinanceFormControls } from '@/hooks/finance/useFinanceForm';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCopyText } from '@/hooks/useCopyText';

type ResultCardProps = {
  form: FinanceFormControls;
  headlineColor?: ColorRole;
  caption?: string;
  /** Replaces the plain list of the report's details. */
  children?: ReactNode;
};

export function ResultCard({ form, headlineColor, caption, children }: ResultCardProps) {
  const { tool, format, saveStatus } = form;
  const report = form.outcome?.report;
  const copyText = useCopyText();
  const headlineText = report ? formatReportValue(report.headline.value, format) : '';
  useAnnouncement(report && `${report.headline.label} ${headlineText}`);
  if (!report) return null;

  return (
    <Card style={styles.card}>
      <HeadlineFigure
        label={report.headline.label}
        value={headlineText}
        color={headlineColor}
        caption={caption}
      />
      <Divider />
      {children ?? <ReportLines lines={report.details} format={format} />}
      <Divider />
      <View style={styles.actions}>
        {saveStatus === 'saved' ? (
          <View style={styles.saveStatus}>
            <Icon name="check-circle" size={20} color="success" />
            <AppText variant="labelLarge" color="success">
              Saved to history
            </AppText>
          </View>
        ) : (
          <View style={styles.saveStatus}>
            <Button
              variant="text"
              icon="history"
              label="Save to history"
              isBusy={saveStatus === 'saving'}
              onPress={form.saveResult}
            />
          </View>
        )}
        <IconButton
          icon="content-copy"
          label="Copy result"
          onPress={() => copyText(formatReportText(tool, report, format))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    marginRight: -SPACING.md,
  },
  saveStatus: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
});
