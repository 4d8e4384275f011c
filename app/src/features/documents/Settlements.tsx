import type { RefType } from '@mizan/domain/api/notifications';
import type { OpenItemKind } from '@mizan/domain/api/openItems';
import type { Settlement } from '@mizan/domain/api/vouchers';
import type { ReactNode } from 'react';
import { openRecord } from '../../navigation/openRecord';
import { useAppNavigation } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { LongRowGroup } from '../../ui/lists/LongRowGroup';
import { recordTitle } from '../../ui/recordTitle';

export const refTypeOf: Partial<Record<OpenItemKind, RefType>> = {
  invoice: 'invoice',
  creditNote: 'creditNote',
  bill: 'bill',
  supplierReturn: 'supplierReturn',
  receipt: 'voucher',
  payment: 'voucher',
};

/** The records on the other side of a record's allocations. */
export function Settlements({
  title,
  settlements,
}: {
  title: string;
  settlements: Settlement[];
}): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();

  return (
    <LongRowGroup
      title={title}
      items={settlements}
      renderItem={(settlement) => {
        const { documentId, kind, date, amount } = settlement;
        const refType = refTypeOf[kind];
        return (
          <ListRow
            key={documentId}
            title={recordTitle(settlement, format)}
            details={[format.day(date)]}
            amount={amount}
            onPress={refType && (() => openRecord(navigation, refType, documentId))}
          />
        );
      }}
    />
  );
}
