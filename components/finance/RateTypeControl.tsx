import { createOptions } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RATE_TYPES, type RateType } from '@/domain/finance/emi';

const RATE_TYPE_OPTIONS = createOptions(RATE_TYPES, {
  reducing: 'Reducing rate',
  flat: 'Flat rate',
});

type RateTypeControlProps = { value: RateType; onChange: (value: RateType) => void };

export function RateTypeControl(props: RateTypeControlProps) {
  return <SegmentedControl label="Rate type" options={RATE_TYPE_OPTIONS} {...props} />;
}
