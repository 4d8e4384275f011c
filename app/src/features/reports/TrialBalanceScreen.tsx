import type { TrialBalance } from '@mizan/domain/api/reports';
import { accountNames, bookWords } from '@mizan/domain/bookWords';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { variantToFit } from '../../ui/Amount';
import { RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Tappable } from '../../ui/Tappable';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { space, type ColorName } from '../../ui/tokens';
import { ReportControls } from './parts/ReportControls';
import { withSide } from './parts/withSide';
import { useReport } from './queries';
import { strings } from './strings';

export function TrialBalanceScreen({ navigation, route }: ScreenProps<'TrialBalance'>): ReactNode {
  const format = useFormat();
  const [period, setPeriod] = useState(route.params.period);
  const report = useReport<TrialBalance>('trial-balance', { ...period });
  const ifPositive = (amount: number): string => (amount > 0 ? format.amount(amount) : '–');

  return (
    <Screen
      controls={
        <ReportControls report="trial-balance" title={strings.trialBalance} query={{ ...period }}>
          <PeriodFilter value={period} onChange={setPeriod} />
        </ReportControls>
      }
    >
      <Loaded from={report}>
        {({ rows, debit, credit }) => (
          <RowGroup title={strings.closingBalances(format.currencySymbol)}>
            <Cells
              name={strings.account}
              debit={bookWords.debit}
              credit={bookWords.credit}
              ground="mutedSoft"
            />
            {rows.map(({ account, closing }) => (
              <Tappable
                key={account}
                aria-label={`${accountNames[account]}، ${withSide(closing, format)}`}
                onPress={() => navigation.navigate('Ledger', { account, period })}
              >
                <Cells
                  name={accountNames[account]}
                  debit={ifPositive(closing)}
                  credit={ifPositive(-closing)}
                />
              </Tappable>
            ))}
            <Cells
              name={bookWords.total}
              debit={format.amount(debit)}
              credit={format.amount(credit)}
              ground="accentSoft"
            />
          </RowGroup>
        )}
      </Loaded>
    </Screen>
  );
}

interface CellsProps {
  name: string;
  debit: string;
  credit: string;
  ground?: ColorName;
}

function Cells({ name, debit, credit, ground = 'surface' }: CellsProps): ReactNode {
  const colors = useColors();
  return (
    <Row gap="xs" style={[styles.row, { backgroundColor: colors[ground] }]}>
      <Column fills>
        <Text variant="label">{name}</Text>
      </Column>
      {[debit, credit].map((text, column) => (
        <Column key={column} style={styles.amount}>
          <Text variant={variantToFit(text, 'label')} numberOfLines={1} adjustsFontSizeToFit>
            {text}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: space.md },
  amount: { flex: 1.3, alignItems: 'flex-end' },
});
