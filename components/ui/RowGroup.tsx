import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SPACING } from '@/constants/layout';

type RowGroupProps = { children: ReactNode };

/** A card of rows with dividers between them. */
export function RowGroup({ children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <Card style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset={SPACING.md} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { padding: 0, gap: 0, overflow: 'hidden' } });
