import type { Product } from '@mizan/domain/api/products';
import { ONE_UNIT } from '@mizan/domain/money';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState } from 'react-hook-form';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { Problem } from '../../ui/forms/FieldFrame';
import { ProductPicker } from '../products/ProductPicker';
import { toFormLine, type DocumentForm } from './documentForm';
import { LineEditor } from './LineEditor';
import { strings } from './strings';

interface Props {
  priceOf(product: Product): number;
  /** For a bill, whose prices are copied from the supplier's paper line by line. */
  opensPrices?: boolean;
}

export function LinesEditor({ priceOf, opensPrices = false }: Props): ReactNode {
  const { control, getValues, setValue } = useFormContext<DocumentForm>();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const [isPicking, setIsPicking] = useState(false);

  function addOne(product: Product): void {
    const index = getValues('lines').findIndex((line) => line.productId === product.id);
    if (index === -1) {
      append(toFormLine(product, { qty: ONE_UNIT, unitPrice: priceOf(product) }), {
        shouldFocus: false,
      });
    } else {
      setValue(`lines.${index}.qty`, (getValues(`lines.${index}.qty`) || 0) + ONE_UNIT, {
        shouldDirty: true,
      });
    }
  }

  return (
    <Section title={strings.lines}>
      <RowGroup>
        {fields.map((field, index) => (
          <LineEditor key={field.id} index={index} opensPrice={opensPrices} onRemove={remove} />
        ))}
      </RowGroup>
      <Button
        look="secondary"
        glyph={Plus}
        label={strings.addLine}
        onPress={() => setIsPicking(true)}
      />
      <LinesProblem />
      {isPicking && (
        <ProductPicker
          branchId={getValues('branchId')}
          onPick={addOne}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

function LinesProblem(): ReactNode {
  const { errors } = useFormState<DocumentForm>({ name: 'lines' });
  return <Problem code={errors.lines?.message ?? errors.lines?.root?.message} />;
}
