import type { DocumentSummary } from '@mizan/domain/api/documents';
import type { VoucherType } from '@mizan/domain/api/vouchers';
import type { DocumentKind } from '@mizan/domain/documentStatus';
import type { ReactNode } from 'react';
import { useDefaultBranchId } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { settleLabels } from './strings';

const voucherTypeOf: Record<DocumentKind, VoucherType> = {
  invoice: 'receipt',
  creditNote: 'payment',
  bill: 'payment',
  supplierReturn: 'receipt',
};

/** Opens a voucher for all that is outstanding. Where nothing is, it shows nothing. */
export function SettleButton({ document }: { document: DocumentSummary }): ReactNode {
  const navigation = useAppNavigation();
  const { id, kind, status, partyId } = document;
  const branchId = useDefaultBranchId(document.branchId);
  const amount = document.total - document.paid;
  if (!partyId || status === 'draft' || amount === 0) return null;

  const allocations = [{ documentId: id, amount }];
  const initial = { type: voucherTypeOf[kind], partyId, branchId, amount, allocations };
  return (
    <Button
      label={settleLabels[kind]}
      onPress={() => navigation.navigate('VoucherEditor', { initial })}
    />
  );
}
