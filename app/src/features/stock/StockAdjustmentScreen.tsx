import { flag, quantity } from '@mizan/domain/api/fields';
import { stockAdjustmentInputSchema } from '@mizan/domain/api/stockAdjustments';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useDefaultBranchId } from '../../data/profile';
import { stockOf } from '../../data/replica/products';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { useFormat } from '../../ui/format';
import { BranchField } from '../../ui/forms/BranchField';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { NumberField } from '../../ui/forms/NumberField';
import { SwitchInput } from '../../ui/forms/SwitchField';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { useAdjustStock } from './queries';
import { strings } from './strings';

// A phone's number pad has no minus sign, so the direction is a choice of its own.
const formSchema = stockAdjustmentInputSchema.shape({
  qty: quantity.required('required'),
  isDecrease: flag,
});

const directions = [
  { value: false, label: strings.increase },
  { value: true, label: strings.decrease },
];

export function StockAdjustmentScreen({
  navigation,
  route,
}: ScreenProps<'StockAdjustment'>): ReactNode {
  const { product } = route.params;
  const format = useFormat();
  const adjustStock = useAdjustStock();
  const editor = useEditor(formSchema, {
    productId: product.id,
    branchId: useDefaultBranchId(),
    isDecrease: false,
    qty: undefined,
    reason: product.stock.length === 0 ? strings.opening : '',
  });
  const { control } = editor;
  const branchId = useWatch({ control, name: 'branchId' });
  const [openingChoice, setOpeningChoice] = useState<boolean>();
  const isOpening = openingChoice ?? !product.stock.some((level) => level.branchId === branchId);

  const save = editor.submit(async ({ isDecrease, qty, ...input }) => {
    await adjustStock({ ...input, qty: isDecrease ? -qty : qty, isOpening });
    navigation.goBack();
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      <Card title={product.name}>
        <BranchField control={control} name="branchId" />
        <ChoiceField
          control={control}
          name="isDecrease"
          label={strings.direction}
          options={directions}
        />
        <NumberField
          control={control}
          name="qty"
          kind="quantity"
          label={strings.quantity}
          hint={strings.inStockNow(
            `${format.quantity(stockOf(product, branchId))} ${product.unit}`,
          )}
          autoFocus
        />
        <TextField control={control} name="reason" label={strings.reason} />
        <SwitchInput
          label={strings.opening}
          hint={strings.openingHint}
          value={isOpening}
          onChange={setOpeningChoice}
        />
      </Card>
    </FormScreen>
  );
}
