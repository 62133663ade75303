import { ToolTile } from '@/components/finance/ToolTile';
import { SettingsButton } from '@/components/settings/SettingsButton';
import { Columns } from '@/components/ui/Columns';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { SPACING } from '@/constants/layout';

const TILE_COLUMNS = { minColumnWidth: 88, gap: SPACING.sm };

export function FinanceHubScreen() {
  return (
    <Screen title="Finance" actions={<SettingsButton />}>
      <Section title="Loans and interest">
        <Columns {...TILE_COLUMNS}>
          <ToolTile tool="emi" description="Monthly repayment" />
          <ToolTile tool="loancompare" description="Best offer" />
          <ToolTile tool="interest" description="Simple or compound" />
        </Columns>
      </Section>
      <Section title="Shop">
        <Columns {...TILE_COLUMNS}>
          <ToolTile tool="gst" description="Add or remove tax" />
          <ToolTile tool="discount" description="Final sale price" />
          <ToolTile tool="pnl" description="Margin and markup" />
        </Columns>
      </Section>
      <Section title="Savings and tax">
        <Columns {...TILE_COLUMNS}>
          <ToolTile tool="sip" description="Mutual fund growth" />
          <ToolTile tool="fdrd" description="Compare deposits" />
          <ToolTile tool="tax" description="Old or new regime" />
        </Columns>
      </Section>
    </Screen>
  );
}
