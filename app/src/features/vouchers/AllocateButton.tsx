import type { ReactNode } from 'react';
import { useAppNavigation, type Routes } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useUnpaid } from '../parties/queries';
import { strings } from './strings';

/** Shows while a voucher or a return has credit left, and its party has a debt to set it against. */
export function AllocateButton({ partyId, creditId }: Routes['CreditAllocation']): ReactNode {
  const { navigate } = useAppNavigation();
  const { debts = [], credits = [] } = useUnpaid(partyId).data ?? {};
  if (debts.length === 0 || !credits.some(({ id }) => id === creditId)) return null;
  return (
    <Button
      look="secondary"
      label={strings.allocateCredit}
      onPress={() => navigate('CreditAllocation', { partyId, creditId })}
    />
  );
}
