import type { TradeDocument } from '@mizan/domain/api/documents';
import type { ReactNode } from 'react';
import { useBranchName } from '../../data/profile';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { common, methodNames } from '../../ui/strings';
import { strings } from './strings';

export function DocumentFacts({ document }: { document: TradeDocument }): ReactNode {
  const format = useFormat();
  const branchName = useBranchName();
  const { at, dueDate, branchId, payments, note, postedLate } = document;

  return (
    <Card>
      {postedLate && <Banner tone="info" text={strings.postedLate} />}
      <Fact label={common.date} value={format.moment(at)} />
      <Fact label={strings.dueDate} value={dueDate && format.day(dueDate)} />
      <Fact label={common.branch} value={branchName(branchId)} />
      <Fact
        label={common.method}
        value={payments
          .map(({ method, amount }) => `${methodNames[method]} ${format.amount(amount)}`)
          .join('، ')}
      />
      <Fact label={common.note} value={note} />
    </Card>
  );
}
