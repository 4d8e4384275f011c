import type { ProductInput } from '@mizan/domain/api/products';
import { exemptionReasons } from '@mizan/domain/exemptionReasons';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useProfile } from '../../data/profile';
import { SelectField } from '../../ui/forms/SelectField';
import { exemptionLabels } from './strings';

/** In the product editor, once the company has joined: why this product bears no VAT. */
export function ExemptionReasonField(): ReactNode {
  const { company } = useProfile();
  const { control } = useFormContext<ProductInput>();
  const category = useWatch({ control, name: 'taxCategory' }) ?? 'standard';
  if (!company.eInvoicing || category === 'standard') return null;

  const options = exemptionReasons
    .filter(({ taxCategory }) => taxCategory === category)
    .map(({ code, text }) => ({ value: code, label: text }));
  return (
    <SelectField
      control={control}
      name="exemptionReason"
      label={exemptionLabels[category]}
      options={options}
    />
  );
}
