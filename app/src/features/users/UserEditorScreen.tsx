import { invitationSchema } from '@mizan/domain/api/users';
import type { ReactNode } from 'react';
import { useDefaultBranchId, useOwnBranches } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { leftToRight } from '../../ui/format';
import { ChoiceField, MultiChoiceField } from '../../ui/forms/ChoiceField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { SwitchField } from '../../ui/forms/SwitchField';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { namedOptions, optionsOf } from '../../ui/options';
import { common } from '../../ui/strings';
import { useUserActions } from './queries';
import { roleNames, strings } from './strings';

export function UserEditorScreen({ navigation, route }: ScreenProps<'UserEditor'>): ReactNode {
  const { user } = route.params;
  const branches = useOwnBranches();
  const defaultBranchId = useDefaultBranchId();
  const { invite, change } = useUserActions();
  const editor = useEditor(invitationSchema, {
    displayName: user?.displayName ?? '',
    email: user?.email ?? '',
    role: user?.role === 'manager' ? 'manager' : 'staff',
    branchIds: user?.branchIds ?? [defaultBranchId],
    isSupportAgent: user?.isSupportAgent ?? false,
  });
  const { control } = editor;

  const save = editor.submit(async ({ email, ...details }) => {
    await (user ? change(user.id, details) : invite({ email, ...details }));
    navigation.goBack();
  });

  return (
    <FormScreen
      editor={editor}
      onSave={save}
      saveLabel={user ? common.save : strings.sendInvitation}
    >
      <Card>
        <TextField control={control} name="displayName" label={common.name} />
        {user ? (
          <Fact label={common.email} value={leftToRight(user.email)} />
        ) : (
          <TextField
            control={control}
            name="email"
            kind="email"
            label={common.email}
            hint={strings.emailHint}
          />
        )}
      </Card>
      <Card>
        <ChoiceField
          control={control}
          name="role"
          label={strings.role}
          hint={strings.roleHint}
          options={optionsOf(['staff', 'manager'], roleNames)}
        />
        <MultiChoiceField
          control={control}
          name="branchIds"
          label={strings.branches}
          options={namedOptions(branches)}
        />
        <SwitchField
          control={control}
          name="isSupportAgent"
          label={strings.supportAgent}
          hint={strings.supportHint}
        />
      </Card>
    </FormScreen>
  );
}
