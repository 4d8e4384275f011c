import type { EntrySource } from '@mizan/domain/accounts';
import { canMoveMoney } from '@mizan/domain/permissions';
import { useProfile } from '../../../data/profile';
import { isRefType, openRecord } from '../../../navigation/openRecord';
import { useAppNavigation } from '../../../navigation/routes';

type Opener = (source: EntrySource | 'reversal', id: string) => (() => void) | undefined;

/** Makes the handler that opens a record in the books, where it has a screen for this user. */
export function useOpenSource(): Opener {
  const navigation = useAppNavigation();
  const { user } = useProfile();

  return (source, id) => {
    const refType = source === 'receipt' || source === 'payment' ? 'voucher' : source;
    if (!isRefType(refType) || (refType === 'moneyMove' && !canMoveMoney(user))) return undefined;
    return () => openRecord(navigation, refType, id);
  };
}
