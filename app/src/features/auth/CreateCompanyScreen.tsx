import { newCompanySchema } from '@mizan/domain/api/companies';
import { currencyCodes } from '@mizan/domain/currencies';
import type { ReactNode } from 'react';
import { usePhone } from '../../data/phone';
import { signOut } from '../../data/session';
import { ActionButton } from '../../ui/ActionButton';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { FormScreen } from '../../ui/forms/FormScreen';
import { SelectField } from '../../ui/forms/SelectField';
import { SwitchField } from '../../ui/forms/SwitchField';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { optionsOf } from '../../ui/options';
import { useCreateCompany } from './queries';
import { currencyNames, strings } from './strings';

export function CreateCompanyScreen(): ReactNode {
  const phone = usePhone();
  const createCompany = useCreateCompany();
  const editor = useEditor(newCompanySchema, {
    name: '',
    branchName: '',
    ownerName: strings.owner,
    currency: 'SAR',
    vatRegistered: true,
  });
  const { control } = editor;

  return (
    <FormScreen
      editor={editor}
      onSave={editor.submit(createCompany)}
      saveLabel={strings.createCompany}
      asksBeforeLeaving={false}
    >
      <Banner tone="info" text={strings.employeeHint} />
      <Card>
        <TextField control={control} name="name" label={strings.companyName} />
        <TextField control={control} name="branchName" label={strings.firstBranch} />
        <TextField control={control} name="ownerName" label={strings.ownerName} selectTextOnFocus />
        <SelectField
          control={control}
          name="currency"
          label={strings.currency}
          options={optionsOf(currencyCodes, currencyNames)}
        />
        <SwitchField control={control} name="vatRegistered" label={strings.vatRegistered} />
      </Card>
      <ActionButton look="plain" label={strings.backToSignIn} action={() => signOut(phone)} />
    </FormScreen>
  );
}
