import { getProfitColor } from '@/components/business/transaction-appearance';
import { AppText } from '@/components/ui/AppText';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useCurrentDate } from '@/context/CurrentDateContext';
import { formatDayHeading } from '@/domain/dates/format-date';
import type { IsoDate } from '@/domain/dates/iso-date';
import { formatMinorUnits, type MinorUnits } from '@/domain/money';
import { useNumberFormat } from '@/hooks/useNumberFormat';

type LedgerDayHeadingProps = { date: IsoDate; profit: MinorUnits | undefined };

export function LedgerDayHeading({ date, profit }: LedgerDayHeadingProps) {
  const format = useNumberFormat();

  return (
    <SectionHeading isInList title={formatDayHeading(date, useCurrentDate())}>
      {profit !== undefined && (
        <AppText variant="labelSmall" color="onSurfaceVariant">
          {profit < 0 ? 'Loss ' : 'Profit '}
          <AppText variant="labelMedium" color={getProfitColor(profit)}>
            {formatMinorUnits(profit, format)}
          </AppText>
        </AppText>
      )}
    </SectionHeading>
  );
}
