import type { ImportPreview, RowProblem } from '@mizan/domain/api/imports';
import { fieldTitles } from '@mizan/domain/importWords';
import { limits } from '@mizan/domain/limits';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import { strings } from './strings';
import { causeOf, isolated } from './wording';

// Few at first, since a wrong matching spoils every row and is corrected further down.
const SHOWN_AT_FIRST = 5;
const SHOWN_PER_TAP = 50;

export function BadRows({ preview: { problems } }: { preview: ImportPreview }): ReactNode {
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const hasMore = shown < problems.length;
  return (
    <RowGroup title={strings.badRows}>
      {problems.slice(0, shown).map((problem) => (
        <BadRow key={`${problem.row} ${problem.field} ${problem.code}`} problem={problem} />
      ))}
      {hasMore && (
        <Button
          look="plain"
          label={strings.showMore}
          onPress={() => setShown(shown + SHOWN_PER_TAP)}
        />
      )}
      {!hasMore && problems.length === limits.importProblems && (
        <ListRow title={strings.moreAfterThese} />
      )}
    </RowGroup>
  );
}

function BadRow({ problem }: { problem: RowProblem }): ReactNode {
  const format = useFormat();
  const { row, field, value } = problem;
  const place = [strings.row(format.digits(row)), field && fieldTitles[field]]
    .filter(Boolean)
    .join('، ');
  return (
    <ListRow
      title={value ? `${place}: ${isolated(value)}` : place}
      details={[causeOf(format, problem)]}
    />
  );
}
