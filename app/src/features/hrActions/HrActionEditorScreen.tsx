import { hrActionInputSchema, hrActionKinds } from '@mizan/domain/api/hrActions';
import { canSupervise } from '@mizan/domain/permissions';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { showSaved } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { optionsOf } from '../../ui/options';
import { UserField } from '../colleagues/UserField';
import { useIssueHrAction } from './queries';
import { kindNames, strings } from './strings';

export function HrActionEditorScreen({ navigation }: ScreenProps<'HrActionEditor'>): ReactNode {
  const { user } = useProfile();
  const issue = useIssueHrAction();
  // The kind starts unchosen, so that nobody is warned by default.
  const editor = useEditor(hrActionInputSchema, { userId: undefined, kind: undefined, note: '' });
  const { control } = editor;

  const save = editor.submit(async (input) => {
    const { id } = await issue(input);
    showSaved(navigation, 'hrAction', id);
  });

  return (
    <FormScreen editor={editor} onSave={save} saveLabel={strings.issue}>
      <Card>
        <UserField
          control={control}
          name="userId"
          label={strings.person}
          offers={(colleague) => canSupervise(user, colleague)}
        />
        <ChoiceField
          control={control}
          name="kind"
          label={strings.kind}
          options={optionsOf(hrActionKinds, kindNames)}
        />
        <TextField
          control={control}
          name="note"
          kind="note"
          label={strings.note}
          hint={strings.privacy}
        />
      </Card>
    </FormScreen>
  );
}
