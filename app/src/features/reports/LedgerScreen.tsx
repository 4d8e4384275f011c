import { accounts, type Account } from '@mizan/domain/accounts';
import { entrySources } from '@mizan/domain/accounts';
import type { Ledger, LedgerLine } from '@mizan/domain/api/reports';
import { accountNames, bookWords, sourceNames } from '@mizan/domain/bookWords';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { Filter, FilterButton } from '../../ui/lists/Filter';
import { List } from '../../ui/lists/List';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { optionsOf } from '../../ui/options';
import { OptionSheet } from '../../ui/OptionSheet';
import { noRecords } from './parts/emptyStates';
import { PostingRow } from './parts/PostingRow';
import { ReportControls } from './parts/ReportControls';
import { Summary } from './parts/Summary';
import { sideOf, withSide } from './parts/withSide';
import { usePagedReport, usePeriod } from './queries';
import { strings } from './strings';

export function LedgerScreen({ route }: ScreenProps<'Ledger'>): ReactNode {
  const format = useFormat();
  const [account, setAccount] = useState(route.params.account);
  const [source, setSource] = useState(route.params.source);
  const { period, setPeriod, query: filters } = usePeriod(route.params.period);
  const query = { ...filters, account, source };
  const report = usePagedReport<LedgerLine, Ledger>('ledger', query);

  return (
    <List
      from={report}
      controls={
        <ReportControls report="ledger" title={accountNames[account]} query={query}>
          <AccountFilter value={account} onChange={setAccount} />
          <PeriodFilter value={period} onChange={setPeriod} />
          <BranchFilter />
          <Filter
            title={strings.recordKind}
            allLabel={strings.allRecords}
            options={optionsOf(entrySources, sourceNames)}
            value={source}
            onChange={setSource}
          />
        </ReportControls>
      }
      header={
        report.firstPage && (
          <Totals ledger={report.firstPage} only={source && sourceNames[source]} />
        )
      }
      empty={noRecords}
      renderItem={(line) => (
        <PostingRow
          posting={{ ...line, amount: Math.abs(line.amount) }}
          chip={{ label: sideOf(line.amount), tone: line.amount < 0 ? 'muted' : 'accent' }}
          detail={source ? undefined : strings.balanceOf(withSide(line.balance, format))}
        />
      )}
    />
  );
}

/** With `only` one kind of record showing there are no balances, since the rest is left out. */
function Totals({ ledger, only }: { ledger: Ledger; only: string | undefined }): ReactNode {
  const format = useFormat();
  return (
    <Summary>
      <Card>
        <Fact label={strings.recordKind} value={only} />
        {!only && <Fact label={bookWords.opening} value={withSide(ledger.opening, format)} />}
        <Fact label={strings.debits} value={format.amount(ledger.debit)} />
        <Fact label={strings.credits} value={format.amount(ledger.credit)} />
        {!only && <Fact label={bookWords.closing} value={withSide(ledger.closing, format)} />}
      </Card>
    </Summary>
  );
}

interface FilterProps {
  value: Account;
  onChange(account: Account): void;
}

function AccountFilter({ value, onChange }: FilterProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterButton label={accountNames[value]} isOn onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={strings.account}
          options={optionsOf(accounts, accountNames)}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
