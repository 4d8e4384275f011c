import type { ReturnNote } from '@mizan/domain/api/returns';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { openRecord } from '../../navigation/openRecord';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { ListRow } from '../../ui/lists/ListRow';
import { Loaded } from '../../ui/Loaded';
import { recordTitle } from '../../ui/recordTitle';
import { Screen } from '../../ui/Screen';
import { DocumentFacts } from '../documents/DocumentFacts';
import { DocumentLines } from '../documents/DocumentLines';
import { statusChip } from '../documents/naming';
import { SettleButton } from '../documents/SettleButton';
import { Settlements } from '../documents/Settlements';
import { EInvoiceCard } from '../eInvoicing/EInvoiceCard';
import { SalePaper } from '../paper/SalePaper';
import { PartyLink } from '../parties/PartyLink';
import { AllocateButton } from '../vouchers/AllocateButton';
import { useReturn } from './queries';
import { strings } from './strings';

export function CreditNoteScreen({ route }: ScreenProps<'CreditNote'>): ReactNode {
  const loading = useReturn('creditNote', route.params.id);
  return <Loaded from={loading}>{(note) => <ReturnDetail note={note} />}</Loaded>;
}

export function SupplierReturnScreen({ route }: ScreenProps<'SupplierReturn'>): ReactNode {
  const loading = useReturn('supplierReturn', route.params.id);
  return <Loaded from={loading}>{(note) => <ReturnDetail note={note} />}</Loaded>;
}

function ReturnDetail({ note }: { note: ReturnNote }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { original, partyId, party } = note;

  return (
    <Screen>
      <Headline title={recordTitle(note, format)} amount={note.total} chip={statusChip(note)} />
      <SettleButton document={note} />
      {partyId && <AllocateButton partyId={partyId} creditId={note.id} />}
      <EInvoiceCard document={note} />
      {note.kind === 'creditNote' && <SalePaper sale={note} />}
      <RowGroup>
        {partyId && party && <PartyLink id={partyId} name={party.name} />}
        <ListRow
          glyph={ReceiptText}
          title={strings.from(recordTitle(original, format))}
          details={[format.day(original.date)]}
          onPress={() => openRecord(navigation, original.kind, original.id)}
        />
      </RowGroup>
      <DocumentLines
        lines={note.lines}
        totals={note}
        paid={note.paid}
        paidLabel={strings.settled}
      />
      <Settlements title={strings.settling} settlements={note.settlements} />
      <DocumentFacts document={note} />
    </Screen>
  );
}
