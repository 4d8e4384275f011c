import type { Party } from '@mizan/domain/api/parties';
import { refundType } from '@mizan/domain/balances';
import { sumOf } from '@mizan/domain/money';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { recordTitle } from '../../ui/recordTitle';
import { useUnpaid } from './queries';
import { strings, wordsOfKind } from './strings';

/** Credit that is not yet allocated, and the two things to do with it. */
export function PartyCredit({ party: { id: partyId, kind } }: { party: Party }): ReactNode {
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const { debts = [], credits = [] } = useUnpaid(partyId).data ?? {};
  if (credits.length === 0) return null;

  const amount = sumOf(credits, ({ remaining }) => -remaining);
  const refund = { type: refundType[kind], partyId, amount };
  return (
    <RowGroup title={strings.credit}>
      {credits.map((credit) => (
        <ListRow
          key={credit.id}
          title={recordTitle(credit, format)}
          details={[format.day(credit.date)]}
          amount={-credit.remaining}
          {...(debts.length > 0 && {
            chip: { label: strings.allocate, tone: 'accent' },
            onPress: () => navigate('CreditAllocation', { partyId, creditId: credit.id }),
          })}
        />
      ))}
      <ListRow
        title={wordsOfKind[kind].refund}
        onPress={() => navigate('VoucherEditor', { initial: refund })}
      />
    </RowGroup>
  );
}
