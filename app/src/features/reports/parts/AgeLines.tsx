import { agingBuckets, type Ages, type AgingBucket } from '@mizan/domain/aging';
import { bucketNames } from '@mizan/domain/bookWords';
import type { ReactNode } from 'react';
import { RowGroup } from '../../../ui/Card';
import type { ChipLook } from '../../../ui/Chip';
import { useFormat, type Format } from '../../../ui/format';
import type { Tone } from '../../../ui/tokens';
import { strings } from '../strings';
import { Line } from './Line';

const bucketTones: Record<AgingBucket, Tone> = {
  notYetDue: 'accent',
  upTo30: 'info',
  upTo60: 'warning',
  upTo90: 'warning',
  over90: 'danger',
  credit: 'muted',
};

export function bucketChip(bucket: AgingBucket, format: Format): ChipLook {
  return { label: format.digits(bucketNames[bucket]), tone: bucketTones[bucket] };
}

export function AgeLines({ ages }: { ages: Ages }): ReactNode {
  const format = useFormat();
  const debts = ages.balance - ages.credit;
  return (
    <RowGroup title={strings.byAge}>
      {agingBuckets
        .filter((bucket) => ages[bucket] !== 0)
        .map((bucket) => (
          <Line
            key={bucket}
            label={format.digits(bucketNames[bucket])}
            amount={ages[bucket]}
            share={bucket === 'credit' ? undefined : { whole: debts, tone: bucketTones[bucket] }}
          />
        ))}
    </RowGroup>
  );
}
