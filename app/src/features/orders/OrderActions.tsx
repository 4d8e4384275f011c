import type { Order } from '@mizan/domain/api/orders';
import type { ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { ActionPair } from '../../ui/ActionGroup';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { ChargeDifference } from '../invoices/ChargeDifference';
import { useDecideOrder, useQueuedInvoiceId } from './queries';
import { strings } from './strings';
import { toInvoice } from './toInvoice';

const rejectQuestion = {
  title: strings.rejectTitle,
  message: strings.rejectMessage,
  confirmLabel: strings.reject,
  isDestructive: true,
};

export function OrderActions({ order }: { order: Order }): ReactNode {
  const queuedId = useQueuedInvoiceId(order.id);
  const { status, invoiceId } = order;
  if (invoiceId) {
    const label = status === 'invoiced' ? strings.showInvoice : strings.showDraft;
    return <InvoiceButton id={invoiceId} label={label} />;
  }
  if (queuedId) return <InvoiceButton id={queuedId} label={strings.showQueued} />;
  return status !== 'rejected' && <OpenOrderActions order={order} />;
}

function InvoiceButton({ id, label }: { id: string; label: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Button look="secondary" label={label} onPress={() => navigation.navigate('Invoice', { id })} />
  );
}

function OpenOrderActions({ order }: { order: Order }): ReactNode {
  const navigation = useAppNavigation();
  const decide = useDecideOrder(order.id);
  const initial = toInvoice(order);
  const reject = (
    <ActionButton
      look="danger"
      label={strings.reject}
      question={rejectQuestion}
      action={() => decide('rejected')}
    />
  );

  return (
    <Column gap="md">
      {initial ? (
        <>
          <ChargeDifference total={order.linesTotal} charged={order.total} />
          <Button
            label={strings.convert}
            onPress={() => navigation.navigate('InvoiceEditor', { initial })}
          />
        </>
      ) : (
        <Banner tone="warning" text={strings.matchFirst} />
      )}
      {order.status === 'new' ? (
        <ActionPair>
          <ActionButton look="secondary" label={strings.accept} action={() => decide('accepted')} />
          {reject}
        </ActionPair>
      ) : (
        reject
      )}
    </Column>
  );
}
