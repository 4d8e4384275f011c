import type { Dashboard } from '@mizan/domain/api/dashboard';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useProfile, useToday } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { useFormat } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { EInvoicingBanner } from '../eInvoicing/EInvoicingBanner';
import { QueueBanner } from '../outbox/QueueBanner';
import { FirstSteps } from './FirstSteps';
import { MonthCard } from './MonthCard';
import { NextEvents } from './NextEvents';
import { useDashboard } from './queries';
import { strings } from './strings';
import { BalanceTiles, CountTiles } from './Tiles';
import { TodayCard } from './TodayCard';
import { WaitingStrip } from './WaitingStrip';

export function DashboardScreen(): ReactNode {
  const format = useFormat();
  const { company } = useProfile();
  return (
    <Screen>
      <Row>
        <Column fills>
          <Text role="heading" variant="heading" numberOfLines={2}>
            {company.name}
          </Text>
          <Text variant="caption" color="muted">
            {format.day(useToday(), 'weekdayShortDate')}
          </Text>
        </Column>
        <Column style={styles.filter}>
          <BranchFilter />
        </Column>
      </Row>
      <QueueBanner />
      <EInvoicingBanner />
      <Loaded from={useDashboard()}>{(dashboard) => <Figures dashboard={dashboard} />}</Loaded>
    </Screen>
  );
}

function Figures({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const { navigate } = useAppNavigation();
  const isFull = 'month' in dashboard;
  return (
    <>
      <TodayCard today={dashboard.today} />
      <WaitingStrip waiting={dashboard.waiting} />
      <FirstSteps dashboard={dashboard} />
      {isFull && <MonthCard dashboard={dashboard} />}
      <Row wraps style={styles.tiles}>
        {isFull && <BalanceTiles dashboard={dashboard} />}
        <CountTiles dashboard={dashboard} />
      </Row>
      <NextEvents events={dashboard.nextEvents} />
      {isFull && (
        <Button
          look="secondary"
          glyph={ChartColumn}
          label={strings.allReports}
          onPress={() => navigate('Reports')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { maxWidth: '50%' },
  tiles: { alignItems: 'stretch' },
});
