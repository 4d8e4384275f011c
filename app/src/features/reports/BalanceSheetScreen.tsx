import type {
  BalanceSheet,
  BalanceSheetAccount,
  BalanceSheetSide,
} from '@mizan/domain/api/reports';
import { balanceSheetNames, bookWords } from '@mizan/domain/bookWords';
import type { Day, Period } from '@mizan/domain/days';
import { yearSoFar } from '@mizan/domain/periods';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import { RowGroup } from '../../ui/Card';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { AsOfFilter } from './parts/AsOfFilter';
import { Line } from './parts/Line';
import { ReportControls } from './parts/ReportControls';
import { useReport } from './queries';
import { strings } from './strings';

export function BalanceSheetScreen(): ReactNode {
  const today = useToday();
  const [asOf, setAsOf] = useState<Day>();
  const report = useReport<BalanceSheet>('balance-sheet', { asOf });
  const period = yearSoFar(asOf ?? today);

  return (
    <Screen
      controls={
        <ReportControls report="balance-sheet" title={strings.balanceSheet} query={{ asOf }}>
          <AsOfFilter value={asOf} onChange={setAsOf} />
        </ReportControls>
      }
    >
      <Loaded from={report}>
        {({ assets, liabilities, equity, retainedProfit }) => (
          <>
            <Side title={bookWords.assets} side={assets} period={period} />
            <Side title={bookWords.liabilities} side={liabilities} period={period} />
            <Side title={bookWords.equity} side={equity} period={period}>
              <Line label={bookWords.retainedProfit} amount={retainedProfit} />
            </Side>
            <RowGroup>
              <Line
                label={strings.liabilitiesAndEquity}
                amount={liabilities.total + equity.total}
                isTotal
              />
            </RowGroup>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

interface SideProps {
  title: string;
  side: BalanceSheetSide;
  /** What an account's ledger opens on. */
  period: Period;
  children?: ReactNode;
}

function Side({ title, side, period, children }: SideProps): ReactNode {
  const { navigate } = useAppNavigation();

  function open(account: BalanceSheetAccount): void {
    // The trial balance has the two accounts behind the net VAT.
    if (account === 'vatDue' || account === 'vatRefundable') navigate('TrialBalance', { period });
    else navigate('Ledger', { account, period });
  }

  return (
    <RowGroup title={title}>
      {side.rows.map(({ account, amount }) => (
        <Line
          key={account}
          label={balanceSheetNames[account]}
          amount={amount}
          onPress={() => open(account)}
        />
      ))}
      {children}
      <Line label={strings.totalOf(title)} amount={side.total} isTotal />
    </RowGroup>
  );
}
