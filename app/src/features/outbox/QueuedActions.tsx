import { refusals, type RefusalCode } from '@mizan/domain/refusals';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import type { OutboxEntry } from '../../data/outbox';
import { useSubmit } from '../../data/writes';
import { useAppNavigation } from '../../navigation/routes';
import { ActionButton } from '../../ui/ActionButton';
import { ActionPair } from '../../ui/ActionGroup';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { common } from '../../ui/strings';
import { useQueueActions } from './queries';
import { strings } from './strings';

const discardQuestion = {
  title: strings.discardTitle,
  message: strings.discardMessage,
  confirmLabel: common.delete,
  isDestructive: true,
};

/** The server has the record already, so no edit or second try can succeed. */
const alreadyPosted: RefusalCode[] = ['keyReused', 'idTaken', 'notADraft'];
const allocationFailed: RefusalCode[] = ['exceedsOutstanding', 'cannotSettle', 'notFound'];

/** Where a queued record stands, and what the user can do about it. */
export function QueuedActions({
  entry,
  onEdit,
}: {
  entry: OutboxEntry;
  onEdit(): void;
}): ReactNode {
  const navigation = useAppNavigation();
  const { discard } = useQueueActions();
  if (entry.state === 'sent') return <Banner tone="warning" glyph={Clock} text={strings.frozen} />;

  async function discardAndLeave(): Promise<void> {
    await discard(entry.body.id);
    navigation.goBack();
  }

  if (entry.refusal && alreadyPosted.includes(entry.refusal)) {
    return (
      <Column gap="md">
        <Banner tone="danger" text={refusals[entry.refusal].arabic} />
        <ActionButton label={strings.removeFromQueue} action={() => discard(entry.body.id)} />
      </Column>
    );
  }

  return (
    <Column gap="md">
      {entry.refusal ? (
        <>
          <Banner tone="danger" text={refusals[entry.refusal].arabic} />
          <WayOut entry={entry} />
        </>
      ) : (
        <Banner
          tone="warning"
          glyph={Clock}
          text={entry.isHeldBack ? strings.heldBack : strings.provisional}
        />
      )}
      <ActionPair>
        <Button look="secondary" label={common.edit} onPress={onEdit} />
        <ActionButton
          look="danger"
          label={common.delete}
          question={discardQuestion}
          action={discardAndLeave}
        />
      </ActionPair>
    </Column>
  );
}

function WayOut({ entry }: { entry: OutboxEntry }): ReactNode {
  const submit = useSubmit();
  const isUnsettled = allocationFailed.some((code) => code === entry.refusal);
  if (entry.kind === 'voucher' && entry.body.allocations?.length && isUnsettled) {
    const unlinked = { ...entry, body: { ...entry.body, allocations: [] } };
    return <ActionButton label={strings.keepAsCredit} action={() => submit(unlinked)} />;
  }
  return <ActionButton label={strings.sendAgain} action={() => submit(entry)} />;
}
