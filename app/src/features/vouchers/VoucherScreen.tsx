import type { Voucher, VoucherInput } from '@mizan/domain/api/vouchers';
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
import { recordTitle } from '../../ui/recordTitle';
import { Screen } from '../../ui/Screen';
import { common, methodNames } from '../../ui/strings';
import { Settlements } from '../documents/Settlements';
import { strings as documentStrings } from '../documents/strings';
import { useQueuedEntry } from '../outbox/queries';
import { QueuedActions } from '../outbox/QueuedActions';
import { stateChips } from '../outbox/strings';
import { QueuedVoucherPaper, VoucherPaper } from '../paper/VoucherPaper';
import { PartyLink } from '../parties/PartyLink';
import { ReverseButton, ReversedBanner } from '../reversals/Reversal';
import { reversedChip } from '../reversals/strings';
import { AllocateButton } from './AllocateButton';
import { useVoucher } from './queries';
import { strings, wordsOfType } from './strings';

export function VoucherScreen({ route }: ScreenProps<'Voucher'>): ReactNode {
  const { id } = route.params;
  const { data: entry, error } = useQueuedEntry(id);
  if (entry === undefined) return <NotLoaded error={error} />;
  return entry?.kind === 'voucher' ? <QueuedVoucher entry={entry} /> : <PostedVoucher id={id} />;
}

function PostedVoucher({ id }: { id: string }): ReactNode {
  return <Loaded from={useVoucher(id)}>{(voucher) => <VoucherDetail voucher={voucher} />}</Loaded>;
}

function VoucherDetail({ voucher }: { voucher: Voucher }): ReactNode {
  const title = recordTitle({ kind: voucher.type, number: voucher.number }, useFormat());
  return (
    <Screen>
      <Headline
        title={title}
        amount={voucher.amount}
        chip={voucher.reversedOn ? reversedChip : undefined}
      />
      <ReversedBanner record={voucher} />
      {voucher.postedLate && <Banner tone="info" text={documentStrings.postedLate} />}
      <AllocateButton partyId={voucher.partyId} creditId={voucher.id} />
      <VoucherPaper voucher={voucher} />
      <PartyLink id={voucher.partyId} name={voucher.partyName} />
      <VoucherFacts voucher={voucher} />
      <Settlements title={strings.allocations} settlements={voucher.allocations} />
      {!voucher.reversedOn && (
        <ReverseButton of="voucher" recordId={voucher.id} title={title} amount={voucher.amount} />
      )}
    </Screen>
  );
}

function QueuedVoucher({ entry }: { entry: EntryOf<'voucher'> }): ReactNode {
  const navigation = useAppNavigation();
  const { body } = entry;
  return (
    <Screen>
      <Headline
        title={wordsOfType[body.type].provisional}
        amount={body.amount}
        chip={stateChips[entry.state]}
      />
      <QueuedActions
        entry={entry}
        onEdit={() => navigation.navigate('VoucherEditor', { initial: body })}
      />
      <QueuedVoucherPaper entry={entry} />
      <PartyLink id={body.partyId} name={entry.title} />
      <VoucherFacts voucher={body} />
    </Screen>
  );
}

function VoucherFacts({
  voucher,
}: {
  voucher: VoucherInput & { unallocated?: number };
}): ReactNode {
  const format = useFormat();
  const branchName = useBranchName();
  const { method, at, branchId, note, unallocated = 0 } = voucher;
  return (
    <Card>
      <Fact label={common.method} value={methodNames[method]} />
      <Fact label={common.date} value={at && format.moment(at)} />
      <Fact label={common.branch} value={branchName(branchId)} />
      <Fact label={strings.unallocated} value={unallocated > 0 && format.money(unallocated)} />
      <Fact label={common.note} value={note} />
    </Card>
  );
}
