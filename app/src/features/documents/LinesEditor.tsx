import type { Product } from '@mizan/domain/api/products';
import { ONE_UNIT } from '@mizan/domain/money';
import { useCallback, type ComponentType, type ReactNode } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { RowGroup } from '../../ui/Card';
import { Problem } from '../../ui/forms/FieldFrame';
import { Column } from '../../ui/layout';
import { ProductAdder } from '../products/ProductAdder';
import { toFormLine, type DocumentForm, type FormLine } from './documentForm';
import { LineEditor } from './LineEditor';

export interface ShortcutsProps {
  branchId: string;
  lines: FormLine[];
  onAdd(product: Product): void;
}

interface Props {
  /** Where this has no price, the user has to type one. */
  priceOf(product: Product): number | undefined;
  /** For a bill, whose prices are copied from the supplier's paper line by line. */
  opensPrices?: boolean;
  /** Products that are added with one tap. */
  Shortcuts?: ComponentType<ShortcutsProps>;
}

export function LinesEditor({ priceOf, opensPrices = false, Shortcuts }: Props): ReactNode {
  const { control, getValues } = useFormContext<DocumentForm>();
  const { value: lines, onChange: setLines } = useController({ control, name: 'lines' }).field;
  const branchId = useWatch({ control, name: 'branchId' });
  const problems = useFormState({ control }).errors.lines;

  const change = useCallback(
    (changed: number, changes: Partial<FormLine>) =>
      setLines(
        getValues('lines').map((line, index) =>
          index === changed ? { ...line, ...changes } : line,
        ),
      ),
    [getValues, setLines],
  );
  const remove = useCallback(
    (removed: number) => setLines(getValues('lines').filter((_line, index) => index !== removed)),
    [getValues, setLines],
  );

  // Reads the form afresh, since two scans can come between one render and the next.
  function addOne(product: Product): number {
    const current = getValues('lines');
    const index = current.findIndex((line) => line.productId === product.id);
    const qty = (current[index]?.qty || 0) + ONE_UNIT;
    if (index >= 0) change(index, { qty });
    else setLines([...current, toFormLine(product, { qty, unitPrice: priceOf(product) ?? NaN })]);
    return qty;
  }

  // The latest line comes first, where whoever added it is looking.
  const rows = lines
    .map((line, index) => (
      <LineEditor
        key={`${index} ${line.productId}`}
        {...line}
        index={index}
        opensPrice={opensPrices}
        qtyProblem={problems?.[index]?.qty?.message}
        priceProblem={problems?.[index]?.unitPrice?.message}
        discountProblem={problems?.[index]?.discount?.message}
        onChange={change}
        onRemove={remove}
      />
    ))
    .reverse();

  return (
    <Column gap="md">
      <ProductAdder branchId={branchId} priceOf={priceOf} onScan={addOne} onPick={addOne} />
      <Problem code={problems?.message ?? problems?.root?.message} />
      {Shortcuts && <Shortcuts key={branchId} branchId={branchId} lines={lines} onAdd={addOne} />}
      <RowGroup>{rows}</RowGroup>
    </Column>
  );
}
