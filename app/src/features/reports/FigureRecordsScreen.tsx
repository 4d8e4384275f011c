import { canSeeReports } from '@mizan/domain/permissions';
import type { ReactNode } from 'react';
import { useBranchName, useProfile } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { Headline } from '../../ui/Headline';
import { BranchFilter } from '../../ui/lists/BranchFilter';
import { List } from '../../ui/lists/List';
import { ListControls } from '../../ui/lists/ListControls';
import { PeriodFilter } from '../../ui/lists/PeriodFilter';
import { noRecords } from './parts/emptyStates';
import { PostingRow } from './parts/PostingRow';
import { Summary } from './parts/Summary';
import { useFigureRecords, usePeriod } from './queries';
import { figureTotals } from './strings';

/** The list behind a tile or a report's row, under the total that its records add up to. */
export function FigureRecordsScreen({ route }: ScreenProps<'FigureRecords'>): ReactNode {
  const { figure, branchId } = route.params;
  const { user } = useProfile();
  const branchName = useBranchName();
  const { period, setPeriod, query } = usePeriod(route.params.period);
  const records = useFigureRecords({ ...query, figure, branchId: branchId ?? query.branchId });

  return (
    <List
      from={records}
      controls={
        <ListControls>
          {canSeeReports(user) && <PeriodFilter value={period} onChange={setPeriod} />}
          {!branchId && <BranchFilter />}
        </ListControls>
      }
      header={
        records.firstPage && (
          <Summary>
            <Headline
              title={figureTotals[figure]}
              amount={records.firstPage.total}
              chip={branchId ? { label: branchName(branchId), tone: 'muted' } : undefined}
            />
          </Summary>
        )
      }
      empty={noRecords}
      renderItem={(posting) => <PostingRow posting={posting} />}
    />
  );
}
