import { connectionInputSchema, connectionKinds } from '@mizan/domain/api/websiteConnections';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useDefaultBranchId, useProfile } from '../../data/profile';
import { showSaved } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { BranchField } from '../../ui/forms/BranchField';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { SwitchField } from '../../ui/forms/SwitchField';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { optionsOf } from '../../ui/options';
import { useSaveConnection } from './queries';
import { kindNames, strings } from './strings';

export function ConnectionEditorScreen({
  navigation,
  route,
}: ScreenProps<'WebsiteConnectionEditor'>): ReactNode {
  const { connection } = route.params;
  const { company } = useProfile();
  const defaultBranchId = useDefaultBranchId();
  const saveConnection = useSaveConnection(connection?.id);
  const { kind = 'salla', branchId = defaultBranchId, pricesIncludeVat = true } = connection ?? {};
  const editor = useEditor(connectionInputSchema, {
    kind,
    branchId,
    pricesIncludeVat,
    secret: null,
  });
  const { control } = editor;
  const isSalla = useWatch({ control, name: 'kind' }) === 'salla';

  const save = editor.submit(async (input) => {
    const { id } = await saveConnection({ ...input, secret: isSalla ? input.secret : null });
    showSaved(navigation, 'websiteConnection', id);
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      <Card>
        {connection ? (
          <Fact label={strings.kind} value={kindNames[kind]} />
        ) : (
          <ChoiceField
            control={control}
            name="kind"
            label={strings.kind}
            options={optionsOf(connectionKinds, kindNames)}
          />
        )}
        <BranchField control={control} name="branchId" />
        {company.vatRegistered && (
          <SwitchField control={control} name="pricesIncludeVat" label={strings.pricesIncludeVat} />
        )}
        {isSalla && (
          <TextField
            control={control}
            name="secret"
            kind="code"
            autoCapitalize="none"
            label={strings.sallaSecret}
            hint={strings.sallaSecretHint}
            isNullable
          />
        )}
      </Card>
    </FormScreen>
  );
}
