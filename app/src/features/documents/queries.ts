import type { LineInput } from '@mizan/domain/api/documents';
import { useLocalRecord, type Loading } from '../../data/reads';
import { findProducts } from '../../data/replica/products';
import { toFormLine, type FormLine } from './documentForm';

/** A saved document's lines with their products' names. Null while the replica lacks any of them. */
export function useFormLines(lines: LineInput[]): Loading<FormLine[] | null> {
  return useLocalRecord(['formLines', lines], async ({ database }) => {
    const products = await findProducts(
      database,
      lines.map((line) => line.productId),
    );
    const formLines = lines.flatMap((line) => {
      const product = products.get(line.productId);
      return product ? [toFormLine(product, line)] : [];
    });
    return formLines.length === lines.length ? formLines : null;
  });
}
