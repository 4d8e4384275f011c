import type { DocumentLine } from '@mizan/domain/api/documents';
import { lineAmount, type Totals } from '@mizan/domain/totals';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { Amount } from '../../ui/Amount';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/lists/ListRow';
import { LongRowGroup } from '../../ui/lists/LongRowGroup';
import { strings } from './strings';

interface ShownLine extends Pick<DocumentLine, 'name' | 'unit' | 'qty' | 'unitPrice' | 'discount'> {
  returnedQty?: number;
}

interface Props {
  lines: ShownLine[];
  totals: Totals;
  /** Left out for a draft, which nobody owes yet. */
  paid?: number;
  paidLabel?: string;
}

export function DocumentLines({ lines, totals, paid, paidLabel = strings.paid }: Props): ReactNode {
  const format = useFormat();
  const showsVat = useProfile().company.vatRegistered || totals.vat > 0;
  return (
    <>
      <LongRowGroup
        title={strings.lines}
        items={lines}
        renderItem={(line, position) => (
          <ListRow
            key={position}
            title={line.name}
            details={[
              `${format.quantity(line.qty)} ${line.unit} × ${format.amount(line.unitPrice)}`,
              line.discount > 0 && strings.discountOf(format.amount(line.discount)),
              line.returnedQty ? strings.returnedOf(format.quantity(line.returnedQty)) : null,
            ]}
            amount={lineAmount(line)}
          />
        )}
      />
      <Card>
        {showsVat && (
          <>
            <Fact label={strings.subtotal} value={format.money(totals.subtotal)} />
            <Fact label={strings.vat} value={format.money(totals.vat)} />
            <Divider />
          </>
        )}
        <Fact label={strings.total} value={<Amount value={totals.total} />} />
        {paid !== undefined && paid < totals.total && (
          <>
            <Fact label={paidLabel} value={format.money(paid)} />
            <Fact
              label={strings.outstanding}
              value={<Amount value={totals.total - paid} color="warning" />}
            />
          </>
        )}
      </Card>
    </>
  );
}
