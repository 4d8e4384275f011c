import type { ReactNode } from 'react';
import type { OutboxEntry } from '../../data/outbox';
import { openRecord } from '../../navigation/openRecord';
import { useAppNavigation } from '../../navigation/routes';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { kindNames, stateChips } from './strings';

export function QueuedRow({ entry }: { entry: OutboxEntry }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  return (
    <ListRow
      title={entry.title}
      details={[kindNameOf(entry), format.moment(entry.madeAt, 'shortDateAndTime')]}
      amount={entry.amount ?? undefined}
      chip={stateChips[entry.state]}
      onPress={() => openRecord(navigation, entry.kind, entry.body.id)}
    />
  );
}

function kindNameOf(entry: OutboxEntry): string {
  if (entry.kind === 'voucher') return kindNames[entry.body.type];
  if (entry.kind === 'party') return kindNames[entry.body.kind];
  return kindNames[entry.kind];
}
