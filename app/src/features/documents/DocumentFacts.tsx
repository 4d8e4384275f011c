import type { TradeDocument } from '@mizan/domain/api/documents';
import type { ReactNode } from 'react';
import { useBranchName } from '../../data/profile';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { common, methodNames } from '../../ui/strings';
import { strings } from './strings';

interface Props {
  document: TradeDocument;
  /** Facts that only this kind of document has. */
  children?: ReactNode;
}

export function DocumentFacts({ document, children }: Props): ReactNode {
  const format = useFormat();
  const branchName = useBranchName();
  const { at, dueDate, branchId, payments, note, postedLate, originalId } = document;

  return (
    <Card>
      {postedLate && <Banner tone="info" text={strings.postedLate} />}
      {children}
      <Fact label={common.date} value={format.moment(at)} />
      <Fact label={strings.dueDate} value={dueDate && format.day(dueDate)} />
      <Fact label={common.branch} value={branchName(branchId)} />
      <Fact
        label={originalId ? strings.refundMethod : common.method}
        value={payments
          .map(({ method, amount }) => `${methodNames[method]} ${format.amount(amount)}`)
          .join('، ')}
      />
      <Fact label={originalId ? strings.reason : common.note} value={note} />
    </Card>
  );
}
