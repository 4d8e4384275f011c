import { sumOf } from '@mizan/domain/money';
import type { ReactNode } from 'react';
import type { EntryOf } from '../../data/outbox';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { Headline } from '../../ui/Headline';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { AfterSale } from '../counter/AfterSale';
import { pricedLine, toDocumentForm, totalsOf } from '../documents/documentForm';
import { DocumentLines } from '../documents/DocumentLines';
import { useFormLines } from '../documents/queries';
import { QueuedActions } from '../outbox/QueuedActions';
import { stateChips } from '../outbox/strings';
import { QueuedSalePaper } from '../paper/SalePaper';
import { strings } from './strings';

export function QueuedInvoice({ entry }: { entry: EntryOf<'invoice'> }): ReactNode {
  const navigation = useAppNavigation();
  const { company } = useProfile();
  const { body } = entry;
  const paid = sumOf(body.payments ?? [], (payment) => payment.amount);

  return (
    <Screen>
      <Headline
        title={`${strings.provisional}: ${entry.title}`}
        amount={entry.amount ?? 0}
        chip={stateChips[entry.state]}
      />
      <AfterSale />
      <QueuedActions
        entry={entry}
        onEdit={() => navigation.navigate('InvoiceEditor', { initial: body })}
      />
      <QueuedSalePaper entry={entry} />
      <Loaded from={useFormLines(body.lines)}>
        {(lines) => (
          <DocumentLines
            lines={lines.map(pricedLine)}
            totals={totalsOf(toDocumentForm(body, lines, company))}
            paid={paid}
          />
        )}
      </Loaded>
    </Screen>
  );
}
