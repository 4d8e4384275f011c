import type { DocumentSummary } from '@mizan/domain/api/documents';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { common } from '../../ui/strings';
import { statusChip } from './naming';
import { cashNames } from './strings';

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
      title={party?.name ?? cashNames[document.kind]}
      details={[format.day(date), number !== null && common.numbered(format.digits(number))]}
      amount={total}
      chip={statusChip(document)}
      onPress={onPress}
    />
  );
}
