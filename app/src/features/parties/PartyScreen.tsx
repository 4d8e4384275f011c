import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import type { LocalParty } from '../../data/replica/parties';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { leftToRight } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { Pair } from '../../ui/layout';
import { ListRow } from '../../ui/lists/ListRow';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useQueuedEntry } from '../outbox/queries';
import { QueuedActions } from '../outbox/QueuedActions';
import { balanceChip } from './balanceChip';
import { useParty } from './queries';
import { strings } from './strings';

export function PartyScreen({ route }: ScreenProps<'Party'>): ReactNode {
  return (
    <Loaded from={useParty(route.params.id)}>{(party) => <PartyDetail party={party} />}</Loaded>
  );
}

function PartyDetail({ party }: { party: LocalParty }): ReactNode {
  const navigation = useAppNavigation();
  const entry = useQueuedEntry(party.id).data;
  const { id: partyId, phone, email, taxNo } = party;
  const edit = (): void => navigation.navigate('PartyEditor', { kind: party.kind, party });
  useHeaderButton(!entry && { label: common.edit, glyph: Pencil, onPress: edit });

  return (
    <Screen>
      <Headline title={party.name} amount={Math.abs(party.balance)} chip={balanceChip(party)} />
      {entry && <QueuedActions entry={entry} onEdit={edit} />}
      <Pair>
        <Button
          label={strings.newInvoice}
          onPress={() => navigation.navigate('InvoiceEditor', { initial: { partyId } })}
        />
        <Button
          look="secondary"
          label={strings.newReceipt}
          onPress={() => navigation.navigate('VoucherEditor', { initial: { partyId } })}
        />
      </Pair>
      <RowGroup>
        <ListRow
          title={strings.invoices}
          onPress={() => navigation.navigate('Invoices', { partyId })}
        />
        <ListRow
          title={strings.receipts}
          onPress={() => navigation.navigate('Vouchers', { type: 'receipt', partyId })}
        />
      </RowGroup>
      {Boolean(phone ?? email ?? taxNo) && (
        <Card>
          <Fact label={strings.phone} value={phone && leftToRight(phone)} />
          <Fact label={common.email} value={email && leftToRight(email)} />
          <Fact label={strings.taxNo} value={taxNo && leftToRight(taxNo)} />
        </Card>
      )}
    </Screen>
  );
}
