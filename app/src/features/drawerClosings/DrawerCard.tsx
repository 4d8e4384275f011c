import type { Drawer } from '@mizan/domain/api/drawerClosings';
import { sourceGroupNames } from '@mizan/domain/bookWords';
import type { ReactNode } from 'react';
import { Amount } from '../../ui/Amount';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { Divider } from '../../ui/layout';
import { strings } from './strings';

/** The day's cash, line by line, down to what the drawer should hold. */
export function DrawerCard({ drawer }: { drawer: Drawer & { syncedLate?: number } }): ReactNode {
  const { day, expected, syncedLate = 0 } = drawer;
  const format = useFormat();
  return (
    <Card title={strings.drawer}>
      <Fact
        label={day.includesYesterday ? strings.yesterdaysOpeningCash : strings.openingCash}
        value={format.money(day.openingCash)}
      />
      {day.cashFlows.map(({ source, amount }) => (
        <Fact key={source} label={sourceGroupNames[source]} value={format.money(amount)} />
      ))}
      <Fact label={strings.syncedLate} value={syncedLate !== 0 && format.money(syncedLate)} />
      <Divider />
      <Fact label={strings.expected} value={<Amount value={expected} />} />
    </Card>
  );
}
