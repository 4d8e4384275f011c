import type { Totals } from '@mizan/domain/totals';
import { useFormContext, useWatch } from 'react-hook-form';
import { totalsOf, type DocumentForm } from './documentForm';

export function useFormTotals(): Totals {
  const { control } = useFormContext<DocumentForm>();
  const [lines, vatRate, pricesIncludeVat, printedVat] = useWatch({
    control,
    name: ['lines', 'vatRate', 'pricesIncludeVat', 'printedVat'],
  });
  return totalsOf({ lines, vatRate, pricesIncludeVat, printedVat });
}
