import type { Party } from '@mizan/domain/api/parties';
import { settlingType } from '@mizan/domain/balances';
import { canSetOpeningBalances } from '@mizan/domain/permissions';
import Banknote from 'lucide-react-native/icons/banknote';
import Flag from 'lucide-react-native/icons/flag';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { balanceText } from './balanceChip';
import { strings, wordsOfKind } from './strings';

export function PartyRecords({ party }: { party: Party }): ReactNode {
  const { navigate } = useAppNavigation();
  const { user } = useProfile();
  const format = useFormat();
  const { id: partyId, kind, openingBalance } = party;

  return (
    <RowGroup>
      <ListRow
        glyph={ScrollText}
        title={strings.statement}
        onPress={() => navigate('Statement', { partyId })}
      />
      <ListRow
        glyph={ReceiptText}
        title={wordsOfKind[kind].documents}
        onPress={() => navigate(kind === 'customer' ? 'Invoices' : 'Bills', { partyId })}
      />
      <ListRow
        glyph={Banknote}
        title={wordsOfKind[kind].vouchers}
        onPress={() => navigate('Vouchers', { type: settlingType[kind], partyId })}
      />
      {canSetOpeningBalances(user) && (
        <ListRow
          glyph={Flag}
          title={strings.openingBalance}
          details={[openingBalance !== 0 && balanceText(kind, openingBalance, format)]}
          onPress={() => navigate('OpeningBalance', { partyId })}
        />
      )}
    </RowGroup>
  );
}
