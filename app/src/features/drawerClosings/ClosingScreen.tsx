import type { DrawerClosing } from '@mizan/domain/api/drawerClosings';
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
import { differenceChip } from '../counting/differenceChip';
import { DrawerCard } from './DrawerCard';
import { useClosing } from './queries';
import { strings } from './strings';

export function ClosingScreen({ route }: ScreenProps<'DrawerClosing'>): ReactNode {
  return (
    <Loaded from={useClosing(route.params.id)}>
      {(closing) => <ClosingDetail closing={closing} />}
    </Loaded>
  );
}

function ClosingDetail({ closing }: { closing: DrawerClosing }): ReactNode {
  const format = useFormat();
  const branchName = useBranchName();
  const { day } = closing;
  const unlessZero = (amount: number): string | false => amount !== 0 && format.money(amount);

  return (
    <Screen>
      <Headline
        title={strings.counted}
        amount={closing.counted}
        chip={differenceChip(closing.difference, format.money)}
      />
      <DrawerCard drawer={closing} />
      <Card title={day.includesYesterday ? strings.sinceYesterday : strings.dayUntilClosing}>
        <Fact label={strings.sales} value={format.money(day.sales)} />
        <Fact label={strings.returns} value={unlessZero(day.returns)} />
        <Fact label={strings.vat} value={unlessZero(day.vat)} />
        <Fact label={strings.byCard} value={unlessZero(day.byCard)} />
        <Fact label={strings.byTransfer} value={unlessZero(day.byTransfer)} />
        <Fact label={strings.expenses} value={unlessZero(day.expenses)} />
      </Card>
      <Card>
        <Fact label={common.branch} value={branchName(closing.branchId)} />
        <Fact label={common.date} value={format.moment(closing.at)} />
        <Fact label={strings.closedBy} value={closing.createdByName} />
        <Fact label={common.note} value={closing.note} />
      </Card>
    </Screen>
  );
}
