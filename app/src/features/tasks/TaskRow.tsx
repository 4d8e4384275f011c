import type { Task, TaskStatus } from '@mizan/domain/api/tasks';
import type { ReactNode } from 'react';
import { useProfile } from '../../data/profile';
import { useAppNavigation } from '../../navigation/routes';
import type { ChipLook } from '../../ui/Chip';
import { useFormat } from '../../ui/format';
import { ListRow } from '../../ui/lists/ListRow';
import type { Tone } from '../../ui/tokens';
import { useColleagueName } from '../colleagues/queries';
import { statusNames, strings } from './strings';

const tones: Record<TaskStatus, Tone> = { open: 'muted', inProgress: 'info', done: 'accent' };

export function taskChip({ isOverdue, status }: Task): ChipLook {
  if (isOverdue) return { label: statusNames.overdue, tone: 'danger' };
  return { label: statusNames[status], tone: tones[status] };
}

interface Props {
  task: Task;
  /** False where the screen already says whose tasks these are. */
  namesAssignee?: boolean;
}

export function TaskRow({ task, namesAssignee = true }: Props): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const nameOf = useColleagueName();
  const isMine = useProfile().user.id === task.assigneeId;
  return (
    <ListRow
      title={task.title}
      details={[
        namesAssignee && (isMine ? strings.assignedToYou : nameOf(task.assigneeId)),
        task.dueAt && strings.due(format.day(task.dueAt, 'shortDate')),
      ]}
      chip={taskChip(task)}
      onPress={() => navigation.navigate('Task', { id: task.id })}
    />
  );
}
