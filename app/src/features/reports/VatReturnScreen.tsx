import type { VatLine, VatReturn } from '@mizan/domain/api/reports';
import { accountNames, bookWords, vatLineNames } from '@mizan/domain/bookWords';
import type { Period } from '@mizan/domain/days';
import { negate } from '@mizan/domain/money';
import type { ReactNode } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card, RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { Headline } from '../../ui/Headline';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { Loaded } from '../../ui/Loaded';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Line } from './parts/Line';
import { ReportControls } from './parts/ReportControls';
import { usePeriod, useReport } from './queries';
import { strings } from './strings';

export function VatReturnScreen({ route }: ScreenProps<'VatReturn'>): ReactNode {
  const { period, setPeriod, query } = usePeriod(route.params.period);
  const report = useReport<VatReturn>('vat-return', query);
  return (
    <Screen
      controls={
        <ReportControls report="vat-return" title={strings.vatReturn} query={query}>
          <PeriodFilter value={period} onChange={setPeriod} />
          <BranchFilter />
        </ReportControls>
      }
    >
      <Loaded from={report}>{(data) => <Declaration report={data} period={period} />}</Loaded>
    </Screen>
  );
}

function Declaration({ report, period }: { report: VatReturn; period?: Period }): ReactNode {
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const { due, unpaid = 0 } = report;

  return (
    <>
      <Headline
        title={due < 0 ? bookWords.vatRefundable : bookWords.vatDue}
        amount={Math.abs(due)}
      />
      <Side
        title={bookWords.sales}
        lines={report.sales}
        onOpenTrade={() => navigate('Invoices', { period })}
        onOpenReturns={() => navigate('CreditNotes', { period })}
      >
        <Line
          label={accountNames.vatCollected}
          amount={report.vatCollected}
          isTotal
          onPress={() => navigate('Ledger', { account: 'vatCollected', period })}
        />
      </Side>
      <Side
        title={bookWords.purchases}
        lines={report.purchases}
        onOpenTrade={() => navigate('Bills', { period })}
        onOpenReturns={() => navigate('SupplierReturns', { period })}
      >
        <Line
          label={accountNames.vatPaid}
          amount={report.vatPaid}
          isTotal
          onPress={() => navigate('Ledger', { account: 'vatPaid', period })}
        />
      </Side>
      {unpaid > 0 && (
        <Card>
          <Text>{strings.unpaidVat(format.money(unpaid))}</Text>
          <Button
            look="secondary"
            label={strings.payVat}
            onPress={() =>
              navigate('MoneyMoveEditor', { initial: { kind: 'vatPayment', amount: unpaid } })
            }
          />
        </Card>
      )}
    </>
  );
}

interface SideProps {
  title: string;
  lines: VatLine[];
  onOpenTrade(): void;
  onOpenReturns(): void;
  children: ReactNode;
}

function Side({ title, lines, onOpenTrade, onOpenReturns, children }: SideProps): ReactNode {
  return (
    <RowGroup title={title}>
      {lines.map(({ category, net }) => (
        <Line key={category} label={vatLineNames[category]} amount={net} onPress={onOpenTrade} />
      ))}
      {lines
        .filter((line) => line.returns !== 0)
        .map(({ category, returns }) => (
          <Line
            key={category}
            label={strings.returnsOf(vatLineNames[category])}
            amount={negate(returns)}
            onPress={onOpenReturns}
          />
        ))}
      {children}
    </RowGroup>
  );
}
