import type { Expense, ExpenseInput } from '@mizan/domain/api/expenses';
import type { ReactNode } from 'react';
import type { EntryOf } from '../../data/outbox';
import { useBranchName } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { Loaded, NotLoaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { common, methodNames } from '../../ui/strings';
import { strings as documentStrings } from '../documents/strings';
import { useQueuedEntry } from '../outbox/queries';
import { QueuedActions } from '../outbox/QueuedActions';
import { stateChips } from '../outbox/strings';
import { ReverseButton, ReversedBanner } from '../reversals/Reversal';
import { reversedChip } from '../reversals/strings';
import { Photo } from './Photo';
import { useExpense, useQueuedPhoto, useServerPhoto } from './queries';
import { strings } from './strings';

export function ExpenseScreen({ route }: ScreenProps<'Expense'>): ReactNode {
  const { id } = route.params;
  const { data: entry, error } = useQueuedEntry(id);
  if (entry === undefined) return <NotLoaded error={error} />;
  return entry?.kind === 'expense' ? <QueuedExpense entry={entry} /> : <PostedExpense id={id} />;
}

function PostedExpense({ id }: { id: string }): ReactNode {
  return <Loaded from={useExpense(id)}>{(expense) => <ExpenseDetail expense={expense} />}</Loaded>;
}

function ExpenseDetail({ expense }: { expense: Expense }): ReactNode {
  const { id, category, amount, reversedOn, photoUrl } = expense;
  return (
    <Screen>
      <Headline title={category} amount={amount} chip={reversedOn ? reversedChip : undefined} />
      <ReversedBanner record={expense} />
      {expense.postedLate && <Banner tone="info" text={documentStrings.postedLate} />}
      <ExpenseFacts expense={expense} />
      {photoUrl && <ServerPhoto url={photoUrl} />}
      {!reversedOn && <ReverseButton of="expense" recordId={id} title={category} amount={amount} />}
    </Screen>
  );
}

function ServerPhoto({ url }: { url: string }): ReactNode {
  return (
    <Card title={strings.photo}>
      <Loaded from={useServerPhoto(url)}>{(bytes) => <Photo bytes={bytes} />}</Loaded>
    </Card>
  );
}

function QueuedExpense({ entry }: { entry: EntryOf<'expense'> }): ReactNode {
  const navigation = useAppNavigation();
  const { body } = entry;
  const photo = useQueuedPhoto(body.id, body.photoId);
  return (
    <Screen>
      <Headline title={body.category} amount={body.amount} chip={stateChips[entry.state]} />
      <QueuedActions
        entry={entry}
        onEdit={() => navigation.navigate('ExpenseEditor', { initial: body })}
      />
      <ExpenseFacts expense={body} />
      {body.photoId && photo && (
        <Card title={strings.photo}>
          <Photo bytes={photo} />
        </Card>
      )}
    </Screen>
  );
}

function ExpenseFacts({ expense }: { expense: ExpenseInput }): ReactNode {
  const format = useFormat();
  const branchName = useBranchName();
  const { method, vat = 0, date, at, branchId, note } = expense;
  return (
    <Card>
      <Fact label={common.method} value={methodNames[method]} />
      <Fact label={strings.vat} value={vat > 0 && format.money(vat)} />
      <Fact label={common.date} value={date ? format.day(date) : at && format.moment(at)} />
      <Fact label={common.branch} value={branchName(branchId)} />
      <Fact label={common.note} value={note} />
    </Card>
  );
}
