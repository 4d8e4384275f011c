import { ownNameSchema } from '@mizan/domain/api/users';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { common } from '../../ui/strings';
import { useUserActions } from './queries';
import { strings } from './strings';

/** The owner has no role or branches to edit. */
export function OwnNameScreen({ navigation }: ScreenProps<'OwnName'>): ReactNode {
  const { user } = useProfile();
  const { change } = useUserActions();
  const editor = useEditor(ownNameSchema, { displayName: user.displayName });

  const save = editor.submit(async (changes) => {
    await change(user.id, changes);
    navigation.goBack();
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      <Card>
        <TextField
          control={editor.control}
          name="displayName"
          label={common.name}
          hint={strings.ownNameHint}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={save}
        />
      </Card>
    </FormScreen>
  );
}
