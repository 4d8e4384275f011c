import {
  productChangesSchema,
  productInputSchema,
  type Product,
  type ProductInput,
} from '@mizan/domain/api/products';
import { taxCategories } from '@mizan/domain/totals';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useProfile } from '../../data/profile';
import { showSaved } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { NumberField } from '../../ui/forms/NumberField';
import { SwitchField } from '../../ui/forms/SwitchField';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { Pair } from '../../ui/layout';
import { optionsOf } from '../../ui/options';
import { ScanOnceButton } from '../barcodes/CameraButton';
import { strings as barcodeStrings } from '../barcodes/strings';
import { ExemptionReasonField } from './ExemptionReasonField';
import { useSaveProduct } from './queries';
import { strings, taxCategoryNames } from './strings';

function startingValues(product: Product | undefined): Partial<ProductInput> {
  if (!product) {
    return {
      name: '',
      sku: '',
      barcode: null,
      unit: strings.defaultUnit,
      price: undefined,
      cost: 0,
      reorderLevel: 0,
      taxCategory: 'standard',
      isService: false,
    };
  }
  return productChangesSchema.cast(product, { stripUnknown: true });
}

export function ProductEditorScreen({
  navigation,
  route,
}: ScreenProps<'ProductEditor'>): ReactNode {
  const { product, initial } = route.params;
  const { company } = useProfile();
  const saveProduct = useSaveProduct(product?.id);
  const editor = useEditor(productInputSchema, { ...startingValues(product), ...initial });
  const { control } = editor;
  const isService = useWatch({ control, name: 'isService' });
  const priceHint = company.pricesIncludeVat ? strings.priceWithVat : strings.priceWithoutVat;

  const save = editor.submit(async (input) => {
    const { id } = await saveProduct(input);
    showSaved(navigation, 'product', id);
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      <Card>
        <TextField control={control} name="name" label={strings.name} />
        <Pair>
          <TextField control={control} name="sku" kind="code" label={strings.sku} />
          <TextField control={control} name="unit" label={strings.unit} />
        </Pair>
        <TextField
          control={control}
          name="barcode"
          kind="code"
          label={barcodeStrings.barcode}
          isNullable
          end={
            <ScanOnceButton
              onScan={(code) => editor.form.setValue('barcode', code, { shouldDirty: true })}
            />
          }
        />
      </Card>
      <Card>
        <Pair>
          <NumberField
            control={control}
            name="price"
            kind="money"
            label={strings.price}
            hint={company.vatRegistered ? priceHint : undefined}
          />
          <NumberField
            control={control}
            name="cost"
            kind="money"
            label={strings.cost}
            whenEmpty={0}
          />
        </Pair>
        {company.vatRegistered && (
          <ChoiceField
            control={control}
            name="taxCategory"
            label={strings.taxCategory}
            options={optionsOf(taxCategories, taxCategoryNames)}
          />
        )}
        <ExemptionReasonField />
      </Card>
      <Card>
        <SwitchField
          control={control}
          name="isService"
          label={strings.service}
          hint={strings.serviceHint}
        />
        {!isService && (
          <NumberField
            control={control}
            name="reorderLevel"
            kind="quantity"
            label={strings.reorderLevel}
            hint={strings.reorderLevelHint}
            whenEmpty={0}
          />
        )}
      </Card>
    </FormScreen>
  );
}
