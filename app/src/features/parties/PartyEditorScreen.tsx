import { partyInputSchema } from '@mizan/domain/api/parties';
import { useState, type ReactNode } from 'react';
import { newId } from '../../data/ids';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { AddressFields, blankAddress } from '../../ui/forms/AddressFields';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { common } from '../../ui/strings';
import { useTaxNumberKind } from '../company/useTaxNumberKind';
import { useSaveParty } from './queries';
import { strings } from './strings';

export function PartyEditorScreen({ navigation, route }: ScreenProps<'PartyEditor'>): ReactNode {
  const { kind, party } = route.params;
  const { name = '', phone = null, email = null, taxNo = null } = party ?? {};
  const [id] = useState(() => party?.id ?? route.params.newId ?? newId());
  const saveParty = useSaveParty();
  const taxNumberKind = useTaxNumberKind();
  const address = { ...blankAddress, ...party?.address };
  const editor = useEditor(partyInputSchema, { kind, name, phone, email, taxNo, address });
  const { control } = editor;

  const save = editor.submit(async (input) => {
    await saveParty(id, input);
    navigation.goBack();
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      <Card>
        <TextField control={control} name="name" label={common.name} autoFocus={!party} />
        <TextField control={control} name="phone" kind="phone" label={strings.phone} isNullable />
        <TextField control={control} name="email" kind="email" label={common.email} isNullable />
        <TextField
          control={control}
          name="taxNo"
          kind={taxNumberKind}
          label={strings.taxNo}
          isNullable
        />
      </Card>
      <AddressFields />
    </FormScreen>
  );
}
