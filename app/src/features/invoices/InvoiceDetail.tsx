import type { Invoice } from '@mizan/domain/api/invoices';
import type { ReactNode } from 'react';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { recordTitle } from '../../ui/recordTitle';
import { Screen } from '../../ui/Screen';
import { AfterSale } from '../counter/AfterSale';
import { DocumentBody } from '../documents/DocumentBody';
import { DocumentFacts } from '../documents/DocumentFacts';
import { statusChip } from '../documents/naming';
import { SettleButton } from '../documents/SettleButton';
import { EInvoiceCard } from '../eInvoicing/EInvoiceCard';
import { SalePaper } from '../paper/SalePaper';
import { ReturnActions } from '../returns/ReturnActions';
import { DraftActions } from './DraftActions';
import { OrderLink } from './OrderLink';
import { strings } from './strings';

export function InvoiceDetail({ invoice }: { invoice: Invoice }): ReactNode {
  const format = useFormat();

  return (
    <Screen>
      <Headline
        title={invoice.status === 'draft' ? strings.notIssued : recordTitle(invoice, format)}
        amount={invoice.total}
        chip={statusChip(invoice)}
      />
      <AfterSale isUnpaid={invoice.paid < invoice.total} />
      {invoice.status === 'draft' && <DraftActions draft={invoice} />}
      <SettleButton document={invoice} />
      <EInvoiceCard document={invoice} />
      <SalePaper sale={invoice} />
      <DocumentBody document={invoice} />
      {invoice.orderId && <OrderLink id={invoice.orderId} />}
      <DocumentFacts document={invoice} />
      <ReturnActions original={invoice} />
    </Screen>
  );
}
