import type { Product } from '@mizan/domain/api/products';
import { ONE_UNIT } from '@mizan/domain/money';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import {
  useController,
  useFieldArray,
  useFormContext,
  useFormState,
  useWatch,
} from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { stockOf } from '../../data/replica/products';
import { Button } from '../../ui/Button';
import { RowGroup, Section } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { Problem } from '../../ui/forms/FieldFrame';
import { Column } from '../../ui/layout';
import { SplitRow } from '../../ui/lists/SplitRow';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { QuantityStepper } from '../documents/QuantityStepper';
import { ProductPicker } from '../products/ProductPicker';
import { useProduct } from '../products/queries';
import { strings } from './strings';
import { toTransferLine, type TransferForm } from './transferForm';

export function TransferLines(): ReactNode {
  const { control, getValues, setValue } = useFormContext<TransferForm>();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const { errors } = useFormState({ control, name: 'lines' });
  const branchId = useWatch({ control, name: 'fromBranchId' });
  const [isPicking, setIsPicking] = useState(false);

  function addOne(product: Product): void {
    const index = fields.findIndex((line) => line.productId === product.id);
    if (index === -1) return append(toTransferLine(product), { shouldFocus: false });
    setValue(`lines.${index}.qty`, (getValues(`lines.${index}.qty`) || 0) + ONE_UNIT);
  }

  return (
    <Section title={strings.products}>
      <RowGroup>
        {fields.map((line, index) => (
          <TransferLine
            key={line.id}
            line={line}
            index={index}
            branchId={branchId}
            onRemove={() => remove(index)}
          />
        ))}
      </RowGroup>
      <Button
        look="secondary"
        glyph={Plus}
        label={strings.addProduct}
        onPress={() => setIsPicking(true)}
      />
      <Problem code={errors.lines?.message ?? errors.lines?.root?.message} />
      {isPicking && (
        <ProductPicker
          group="goods"
          branchId={branchId}
          onPick={addOne}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

interface LineProps {
  line: TransferForm['lines'][number];
  index: number;
  branchId: string;
  onRemove(): void;
}

function TransferLine({ line, index, branchId, onRemove }: LineProps): ReactNode {
  const format = useFormat();
  const { control } = useFormContext<TransferForm>();
  const { field, fieldState } = useController({ control, name: `lines.${index}.qty` });
  const product = useProduct(line.productId).data;

  return (
    <Column gap="sm" style={styles.line}>
      <SplitRow
        end={
          <QuantityStepper
            name={line.name}
            value={field.value}
            onChange={field.onChange}
            onRemove={onRemove}
          />
        }
      >
        <Text variant="label" numberOfLines={3}>
          {line.name}
        </Text>
        {product && (
          <Text variant="caption" color="muted">
            {strings.inStockNow(`${format.quantity(stockOf(product, branchId))} ${product.unit}`)}
          </Text>
        )}
      </SplitRow>
      <Problem code={fieldState.error?.message} />
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
