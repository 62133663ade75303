import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ValueRow } from '@/components/ui/ValueRow';

export function ImportIntroduction() {
  return (
    <>
      <EmptyState
        icon="upload-file"
        title="Bring in a spreadsheet"
        message="Save it as “CSV UTF-8” and choose it here. You see a preview before anything is added."
      />
      <Card>
        <SectionHeading title="Column headings" />
        <ValueRow label="date" value="31/03/2026" />
        <ValueRow label="type" value="sale, expense or purchase" />
        <ValueRow label="amount" value="1,250.50" />
        <ValueRow label="category (optional)" value="Groceries" />
        <ValueRow label="note (optional)" value="Rice and dal" />
      </Card>
      <Footnote>Rows that are already in your ledger are skipped.</Footnote>
    </>
  );
}
