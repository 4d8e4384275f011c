import type { ImportResult } from '@mizan/domain/api/imports';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/Banner';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { productForms, strings } from './strings';
import { wholeNumber } from './wording';

const COUNTS = ['rows', 'created', 'updated', 'unchanged'] as const;

export function Counts({ result }: { result: ImportResult }): ReactNode {
  const format = useFormat();
  return (
    <>
      {COUNTS.map((count) => (
        <Fact
          key={count}
          label={strings[count]}
          value={result[count] > 0 && wholeNumber(format, result[count])}
        />
      ))}
      {result.stockKept > 0 && (
        <Banner
          tone="warning"
          text={strings.stockKept(format.count(result.stockKept, productForms))}
        />
      )}
    </>
  );
}
