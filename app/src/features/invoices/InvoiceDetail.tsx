import type { Invoice } from '@mizan/domain/api/invoices';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { Screen } from '../../ui/Screen';
import { DocumentFacts } from '../documents/DocumentFacts';
import { DocumentLines } from '../documents/DocumentLines';
import { recordTitle, statusChip } from '../documents/naming';
import { Settlements } from '../documents/Settlements';
import { strings as documentStrings } from '../documents/strings';
import { PartyLink } from '../parties/PartyLink';
import { DraftActions } from './DraftActions';
import { strings } from './strings';

export function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactNode {
  const format = useFormat();
  const { status, partyId, party } = invoice;

  return (
    <Screen>
      <Headline
        title={recordTitle(invoice, format)}
        amount={invoice.total}
        chip={statusChip(invoice)}
      />
      {status === 'draft' && <DraftActions draft={invoice} />}
      {partyId && (status === 'issued' || status === 'partPaid') && (
        <CollectButton invoice={invoice} partyId={partyId} />
      )}
      {partyId && party && <PartyLink id={partyId} name={party.name} />}
      <DocumentLines
        lines={invoice.lines}
        totals={invoice}
        paid={status === 'draft' ? undefined : invoice.paid}
      />
      <Settlements title={documentStrings.settlements} settlements={invoice.settlements} />
      <DocumentFacts document={invoice} />
    </Screen>
  );
}

function CollectButton({ invoice, partyId }: { invoice: Invoice; partyId: string }): ReactNode {
  const navigation = useAppNavigation();
  const amount = invoice.total - invoice.paid;
  const initial = {
    partyId,
    branchId: invoice.branchId,
    amount,
    allocations: [{ documentId: invoice.id, amount }],
  };
  return (
    <Button
      label={strings.collect}
      onPress={() => navigation.navigate('VoucherEditor', { initial })}
    />
  );
}
