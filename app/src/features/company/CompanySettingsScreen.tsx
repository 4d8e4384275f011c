import type { Company } from '@mizan/domain/api/companies';
import { companyChangesSchema, type CompanyChanges } from '@mizan/domain/api/companySettings';
import { currencies } from '@mizan/domain/currencies';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { AddressFields } from '../../ui/forms/AddressFields';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { Text } from '../../ui/Text';
import { useChangeCompany } from './queries';
import { RegionFields } from './RegionFields';
import { strings } from './strings';
import { VatFields } from './VatFields';

function startingValues(company: Company): CompanyChanges {
  const { name, legalName, registrationNumber, address, timeZone, currency } = company;
  const { vatRegistered, vatNumber, pricesIncludeVat } = company;
  return {
    name,
    legalName,
    registrationNumber,
    address: address ?? {},
    timeZone,
    currency,
    vatRegistered,
    vatNumber,
    // What registering would start at. The server keeps it at zero until then.
    vatRate: vatRegistered ? company.vatRate : currencies[currency].vatRate,
    pricesIncludeVat,
  };
}

export function CompanySettingsScreen({ navigation }: ScreenProps<'CompanySettings'>): ReactNode {
  const changeCompany = useChangeCompany();
  const editor = useEditor(companyChangesSchema, startingValues(useProfile().company));
  const { control } = editor;

  const save = editor.submit(async (changes) => {
    await changeCompany(changes);
    navigation.goBack();
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      <Card title={strings.identity}>
        <TextField control={control} name="name" label={strings.name} />
        <TextField
          control={control}
          name="legalName"
          label={strings.legalName}
          hint={strings.legalNameHint}
          isNullable
        />
        <TextField
          control={control}
          name="registrationNumber"
          kind="digits"
          label={strings.registrationNumber}
          isNullable
        />
      </Card>
      <VatFields />
      <AddressFields />
      <RegionFields />
      <Text variant="caption" color="muted" isCentered>
        {strings.onlyNewDocuments}
      </Text>
    </FormScreen>
  );
}
