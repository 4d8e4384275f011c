import type { CompanyChanges } from '@mizan/domain/api/companySettings';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Card } from '../../ui/Card';
import { NumberField } from '../../ui/forms/NumberField';
import { SwitchField } from '../../ui/forms/SwitchField';
import { TextField } from '../../ui/forms/TextField';
import { strings } from './strings';
import { useTaxNumberKind } from './useTaxNumberKind';

export function VatFields(): ReactNode {
  const taxNumberKind = useTaxNumberKind();
  const { control } = useFormContext<CompanyChanges>();
  const isRegistered = useWatch({ control, name: 'vatRegistered' });

  return (
    <Card title={strings.vat}>
      <SwitchField
        control={control}
        name="vatRegistered"
        label={strings.vatRegistered}
        hint={isRegistered ? undefined : strings.notRegisteredHint}
      />
      {isRegistered && (
        <>
          <TextField
            control={control}
            name="vatNumber"
            kind={taxNumberKind}
            label={strings.vatNumber}
            hint={strings.vatNumberHint}
            isNullable
          />
          <NumberField control={control} name="vatRate" kind="rate" label={strings.vatRate} />
          <SwitchField
            control={control}
            name="pricesIncludeVat"
            label={strings.pricesIncludeVat}
            hint={strings.pricesIncludeVatHint}
          />
        </>
      )}
    </Card>
  );
}
