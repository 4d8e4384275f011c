import type { CashFlow, MoneyFlow } from '@mizan/domain/api/reports';
import { accountNames, bookWords, sourceGroupNames } from '@mizan/domain/bookWords';
import type { Period } from '@mizan/domain/days';
import type { ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import type { ChipLook } from '../../ui/Chip';
import { useFormat, type Format } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { strings as moveStrings } from '../moneyMoves/strings';
import { Line } from './parts/Line';
import { ReportControls } from './parts/ReportControls';
import { usePeriod, useReport } from './queries';
import { strings } from './strings';

export function CashFlowScreen({ navigation, route }: ScreenProps<'CashFlow'>): ReactNode {
  const format = useFormat();
  const { period, setPeriod, query } = usePeriod(route.params.period);
  const loading = useReport<CashFlow>('cash-flow', query);
  return (
    <Screen
      controls={
        <ReportControls report="cash-flow" title={strings.cashFlow} query={query}>
          <PeriodFilter value={period} onChange={setPeriod} />
          <BranchFilter />
        </ReportControls>
      }
    >
      <Loaded from={loading}>
        {(report) => (
          <>
            <Headline
              title={strings.allMoney}
              amount={report.closing}
              chip={changeChip(report.closing - report.opening, format)}
            />
            {report.accounts.map((flow) => (
              <Flow key={flow.account} flow={flow} period={period} />
            ))}
            <Button
              look="secondary"
              label={moveStrings.newMove}
              onPress={() => navigation.navigate('MoneyMoveEditor', {})}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function changeChip(change: number, format: Format): ChipLook | undefined {
  if (change === 0) return undefined;
  return change > 0
    ? { label: strings.grewBy(format.money(change)), tone: 'accent' }
    : { label: strings.fellBy(format.money(-change)), tone: 'warning' };
}

function Flow({ flow, period }: { flow: MoneyFlow; period: Period | undefined }): ReactNode {
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const { account, opening, rows, closing } = flow;

  return (
    <RowGroup title={accountNames[account]}>
      <Line label={bookWords.opening} amount={opening} />
      {rows.map(({ source, moneyIn, moneyOut }) => (
        <Line
          key={source}
          label={sourceGroupNames[source]}
          detail={
            moneyIn > 0 && moneyOut > 0
              ? strings.inAndOut(format.amount(moneyIn), format.amount(moneyOut))
              : undefined
          }
          amount={moneyIn - moneyOut}
          onPress={() => navigate('Ledger', { account, source, period })}
        />
      ))}
      <Line
        label={bookWords.closing}
        amount={closing}
        isTotal
        onPress={() => navigate('Ledger', { account, period })}
      />
    </RowGroup>
  );
}
