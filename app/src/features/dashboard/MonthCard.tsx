import type { FullDashboard } from '@mizan/domain/api/dashboard';
import { last30Days } from '@mizan/domain/periods';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/routes';
import { Amount } from '../../ui/Amount';
import { RowGroup } from '../../ui/Card';
import { BarChart } from '../../ui/charts/BarChart';
import { Chip, type ChipLook } from '../../ui/Chip';
import { useFormat, type Format } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { wholePercent } from '../../ui/percent';
import { periodWords } from '../../ui/strings';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { MoneyFigures } from './MoneyFigures';
import { monthLabels, strings } from './strings';
import { useOpenFigure } from './useOpenFigure';

export function MonthCard({ dashboard }: { dashboard: FullDashboard }): ReactNode {
  const { month, lastMonthSales, dailySales } = dashboard;
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const open = useOpenFigure(month);
  const bars = dailySales.map(({ from, sales }) => ({
    label: from === month.to ? periodWords.today : format.day(from, 'shortDate'),
    amount: sales,
  }));

  return (
    <RowGroup>
      <Column gap="md" style={styles.sales}>
        <Tappable onPress={() => open('sales')}>
          <Text variant="label" color="muted">
            {monthLabels.sales}
          </Text>
          <Row gap="sm" wraps>
            <Amount value={month.sales} variant="title" />
            {lastMonthSales > 0 && <Chip {...changeChip(month.sales, lastMonthSales, format)} />}
          </Row>
          {lastMonthSales > 0 && (
            <Text variant="caption" color="muted">
              {strings.lastMonthWas(format.amount(lastMonthSales))}
            </Text>
          )}
        </Tappable>
        {bars.some((bar) => bar.amount !== 0) && (
          <Tappable onPress={() => navigate('SalesByPeriod', { period: last30Days(month.to) })}>
            <BarChart
              title={format.digits(periodWords.last30Days)}
              bars={bars}
              strongFrom={dailySales.findIndex((day) => day.from >= month.from)}
              height={80}
            />
          </Tappable>
        )}
      </Column>
      <MoneyFigures takings={month} labels={monthLabels} />
    </RowGroup>
  );
}

function changeChip(now: number, before: number, format: Format): ChipLook {
  const change = wholePercent(now - before, before);
  if (change === 0) return { label: strings.unchanged, tone: 'muted' };
  return change > 0
    ? { label: strings.higherBy(format.rate(change)), tone: 'accent' }
    : { label: strings.lowerBy(format.rate(-change)), tone: 'warning' };
}

const styles = StyleSheet.create({
  sales: { padding: space.lg, paddingBottom: space.md },
});
