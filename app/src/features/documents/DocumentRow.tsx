import type { DocumentSummary } from '@mizan/domain/api/documents';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { common } from '../../ui/strings';
import { isPurchase, statusChip } from './naming';
import { strings } from './strings';

export function DocumentRow({
  document,
  onPress,
}: {
  document: DocumentSummary;
  onPress(): void;
}): ReactNode {
  const format = useFormat();
  const { party, number, date, total } = document;
  return (
    <ListRow
      title={party?.name ?? (isPurchase(document) ? strings.cashPurchase : strings.cashSale)}
      details={[format.day(date), number !== null && common.numbered(format.digits(number))]}
      amount={total}
      chip={statusChip(document)}
      onPress={onPress}
    />
  );
}
