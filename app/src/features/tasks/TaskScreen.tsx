import { taskStatuses, type Task } from '@mizan/domain/api/tasks';
import { canEditTask, canSetTaskStatus } from '@mizan/domain/permissions';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { Fact } from '../../ui/Fact';
import { useFormat } from '../../ui/format';
import { SavedChoice } from '../../ui/forms/SavedChoice';
import { Loaded } from '../../ui/Loaded';
import { optionsOf } from '../../ui/options';
import { common } from '../../ui/strings';
import { TitleCard } from '../../ui/TitleCard';
import { useHeaderButton } from '../../ui/useHeaderButton';
import { useColleague, useColleagueName } from '../colleagues/queries';
import { CommentThread } from '../comments/CommentThread';
import { useSaveTask, useTask } from './queries';
import { statusNames, strings } from './strings';
import { taskChip } from './TaskRow';

export function TaskScreen({ route }: ScreenProps<'Task'>): ReactNode {
  return <Loaded from={useTask(route.params.id)}>{(task) => <TaskDetail task={task} />}</Loaded>;
}

function TaskDetail({ task }: { task: Task }): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const { user } = useProfile();
  const nameOf = useColleagueName();
  const assignee = useColleague(task.assigneeId);
  const saveTask = useSaveTask(task.id);

  const edit = {
    label: common.edit,
    glyph: Pencil,
    onPress: () => navigation.navigate('TaskEditor', { task }),
  };
  useHeaderButton(assignee !== undefined && canEditTask(user, task, assignee) && edit);

  return (
    <CommentThread parentType="task" parentId={task.id}>
      <TitleCard title={task.title} chip={taskChip(task)} text={task.body}>
        <Fact label={strings.assignee} value={assignee?.displayName} />
        <Fact label={strings.dueAt} value={task.dueAt && format.day(task.dueAt)} />
        <Fact label={strings.createdBy} value={nameOf(task.createdBy)} />
        {assignee && canSetTaskStatus(user, task, assignee) && (
          <SavedChoice
            label={common.status}
            options={optionsOf(taskStatuses, statusNames)}
            value={task.status}
            save={(status) => saveTask({ status })}
          />
        )}
      </TitleCard>
    </CommentThread>
  );
}
