import { taskInputSchema, taskStatuses } from '@mizan/domain/api/tasks';
import type { ReactNode } from 'react';
import { showSaved } from '../../navigation/openRecord';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { ChoiceField } from '../../ui/forms/ChoiceField';
import { DayField } from '../../ui/forms/DayField';
import { FormScreen } from '../../ui/forms/FormScreen';
import { TextField } from '../../ui/forms/TextField';
import { useEditor } from '../../ui/forms/useEditor';
import { optionsOf } from '../../ui/options';
import { common } from '../../ui/strings';
import { UserField } from '../colleagues/UserField';
import { useSaveTask } from './queries';
import { statusNames, strings } from './strings';

export function TaskEditorScreen({ navigation, route }: ScreenProps<'TaskEditor'>): ReactNode {
  const { task } = route.params;
  const saveTask = useSaveTask(task?.id);
  const editor = useEditor(taskInputSchema, {
    title: task?.title ?? '',
    body: task?.body ?? '',
    assigneeId: task?.assigneeId,
    dueAt: task?.dueAt ?? null,
    status: task?.status ?? 'open',
  });
  const { control } = editor;

  const save = editor.submit(async (input) => {
    // The assignee may finish the task while it is being edited, and that must stand.
    const status = input.status === task?.status ? undefined : input.status;
    const { id } = await saveTask({ ...input, status });
    showSaved(navigation, 'task', id);
  });

  return (
    <FormScreen editor={editor} onSave={save}>
      <Card>
        <TextField control={control} name="title" label={strings.title} />
        <TextField control={control} name="body" kind="note" label={strings.body} />
      </Card>
      <Card>
        <UserField control={control} name="assigneeId" label={strings.assignee} />
        <DayField control={control} name="dueAt" label={strings.dueAt} isNullable />
        <ChoiceField
          control={control}
          name="status"
          label={common.status}
          options={optionsOf(taskStatuses, statusNames)}
        />
      </Card>
    </FormScreen>
  );
}
