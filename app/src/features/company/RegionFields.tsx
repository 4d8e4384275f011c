import type { CompanyChanges } from '@mizan/domain/api/companySettings';
import { currencies, currencyCodes } from '@mizan/domain/currencies';
import { useEffect, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useProfile } from '../../data/profile';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { SelectField } from '../../ui/forms/SelectField';
import { optionsOf } from '../../ui/options';
import { currencyNames } from '../auth/strings';
import { useCanChangeCurrency } from './queries';
import { strings, timeZoneNames } from './strings';

export function RegionFields(): ReactNode {
  const { company } = useProfile();
  const { control, subscribe, setValue } = useFormContext<CompanyChanges>();
  const canChangeCurrency = useCanChangeCurrency();
  const zones = new Set([...Object.keys(timeZoneNames), company.timeZone]);

  // A newly picked currency brings its country's VAT rate and time zone.
  useEffect(
    () =>
      subscribe({
        name: 'currency',
        formState: { values: true },
        callback({ name, values: { currency } }) {
          if (name !== 'currency' || !currency) return;
          setValue('vatRate', currencies[currency].vatRate);
          setValue('timeZone', currencies[currency].timeZone);
        },
      }),
    [subscribe, setValue],
  );

  return (
    <Card title={strings.region}>
      <SelectField
        control={control}
        name="timeZone"
        label={strings.timeZone}
        options={[...zones].map((value) => ({ value, label: timeZoneNames[value] ?? value }))}
      />
      {canChangeCurrency ? (
        <SelectField
          control={control}
          name="currency"
          label={strings.currency}
          options={optionsOf(currencyCodes, currencyNames)}
        />
      ) : (
        <Fact label={strings.currency} value={currencyNames[company.currency]} />
      )}
    </Card>
  );
}
