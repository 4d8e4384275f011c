import type { Dashboard } from '@mizan/domain/api/dashboard';
import type { Period } from '@mizan/domain/days';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { Column, Row } from '../../ui/layout';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { QueueBanner } from '../outbox/QueueBanner';
import { FirstSteps } from './FirstSteps';
import { useDashboard } from './queries';
import { strings } from './strings';
import { HeroTile, Tile } from './Tile';

export function DashboardScreen(): ReactNode {
  const { company } = useProfile();
  return (
    <Screen>
      <Row>
        <Column fills>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {company.name}
          </Text>
        </Column>
        <BranchFilter />
      </Row>
      <QueueBanner />
      <Loaded from={useDashboard()}>{(dashboard) => <Figures dashboard={dashboard} />}</Loaded>
    </Screen>
  );
}

function Figures({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const navigation = useAppNavigation();
  const { today, month, receivables } = dashboard;
  const openSales = ({ from, to }: Period): void =>
    navigation.navigate('Invoices', { period: { from, to } });
  const openReceipts = ({ from, to }: Period): void =>
    navigation.navigate('Vouchers', { type: 'receipt', period: { from, to } });

  return (
    <>
      <HeroTile
        label={strings.salesToday}
        amount={today.sales}
        note={strings.beforeVat}
        onPress={() => openSales(today)}
      />
      <Row wraps>
        {month && (
          <Tile
            label={strings.salesThisMonth}
            amount={month.sales}
            onPress={() => openSales(month)}
          />
        )}
        {receivables !== undefined && (
          <Tile
            label={strings.receivables}
            amount={receivables}
            onPress={() => navigation.navigate('Parties', { kind: 'customer' })}
          />
        )}
        <Tile
          label={strings.receiptsToday}
          amount={today.receipts}
          onPress={() => openReceipts(today)}
        />
        {month && (
          <Tile
            label={strings.receiptsThisMonth}
            amount={month.receipts}
            onPress={() => openReceipts(month)}
          />
        )}
      </Row>
      <FirstSteps dashboard={dashboard} />
    </>
  );
}
