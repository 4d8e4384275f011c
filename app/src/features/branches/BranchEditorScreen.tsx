import { branchInputSchema } from '@mizan/domain/api/branches';
import type { ReactNode } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { ArchiveOrRestore } from './ArchiveOrRestore';
import { useSaveBranch } from './queries';
import { strings } from './strings';

export function BranchEditorScreen({ navigation, route }: ScreenProps<'BranchEditor'>): ReactNode {
  const { branch } = route.params;
  const saveBranch = useSaveBranch(branch?.id);
  const editor = useEditor(branchInputSchema, { name: branch?.name ?? '' });

  const save = editor.submit(async (input) => {
    await saveBranch(input);
    navigation.goBack();
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      {branch?.archived && <Banner tone="info" text={strings.archivedHint} />}
      <Card>
        <TextField
          control={editor.control}
          name="name"
          label={strings.name}
          autoFocus={!branch}
          returnKeyType="done"
          onSubmitEditing={save}
        />
      </Card>
      {branch && <ArchiveOrRestore branch={branch} />}
    </FormScreen>
  );
}
