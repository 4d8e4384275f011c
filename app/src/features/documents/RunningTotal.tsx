import type { ReactNode } from 'react';
import { Amount } from '../../ui/Amount';
import { useFormat } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { strings } from './strings';
import { useFormTotals } from './useFormTotals';

export function RunningTotal(): ReactNode {
  const format = useFormat();
  const { total, vat } = useFormTotals();
  return (
    <Row>
      <Column fills>
        <Text variant="strong">{strings.total}</Text>
        {vat > 0 && (
          <Text variant="caption" color="muted">
            {strings.vatWithin(format.amount(vat))}
          </Text>
        )}
      </Column>
      <Amount value={total} variant="title" />
    </Row>
  );
}
