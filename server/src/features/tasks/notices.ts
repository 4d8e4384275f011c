import type { Task } from '@mizan/domain/api/tasks';
import { exceptActor } from '../../changes/audience';
import type { AddressedNotice } from '../../changes/notify';
import type { Context } from '../../context';

export function taskAssigned(context: Context, task: Task): AddressedNotice {
  return {
    to: exceptActor(context, [task.assigneeId]),
    type: 'taskAssigned',
    title: 'أُسندت إليك مهمة',
    body: `${task.title}، من ${context.actor.displayName}`,
    refType: 'task',
    refId: task.id,
  };
}
