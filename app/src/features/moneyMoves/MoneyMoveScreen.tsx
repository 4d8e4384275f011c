import type { MoneyMove } from '@mizan/domain/api/moneyMoves';
import { accountNames, moveNames } from '@mizan/domain/bookWords';
import type { ReactNode } from 'react';
import { useBranchName } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { common } from '../../ui/strings';
import { ReverseButton, ReversedBanner } from '../reversals/Reversal';
import { useMoneyMove } from './queries';
import { reversedChip, strings } from './strings';

export function MoneyMoveScreen({ route }: ScreenProps<'MoneyMove'>): ReactNode {
  return (
    <Screen>
      <Loaded from={useMoneyMove(route.params.id)}>{(move) => <Detail move={move} />}</Loaded>
    </Screen>
  );
}

function Detail({ move }: { move: MoneyMove }): ReactNode {
  const format = useFormat();
  const branchName = useBranchName();
  const { amount, fee } = move;
  const title = moveNames[move.kind];
  return (
    <>
      <Headline title={title} amount={amount} chip={move.reversedOn ? reversedChip : undefined} />
      <ReversedBanner record={move} />
      <Card>
        <Fact label={strings.from} value={accountNames[move.fromAccount]} />
        <Fact label={strings.to} value={accountNames[move.toAccount]} />
        <Fact label={strings.fee} value={fee > 0 && format.money(fee)} />
        <Fact label={strings.reachedBank} value={fee > 0 && format.money(amount - fee)} />
        <Fact label={common.date} value={format.day(move.date)} />
        <Fact label={common.branch} value={branchName(move.branchId)} />
        <Fact label={common.note} value={move.note} />
      </Card>
      {!move.reversedOn && (
        <ReverseButton of="moneyMove" recordId={move.id} title={title} amount={amount} />
      )}
    </>
  );
}
