import type { Task, TaskChanges, TaskQuery } from '@mizan/domain/api/tasks';
import { useServerList, useServerRecord, type Loading, type LoadingList } from '../../data/reads';
import { useSend } from '../../data/writes';

export function useTasks(query: TaskQuery): LoadingList<Task> {
  return useServerList('/tasks', query);
}

export function useTask(id: string): Loading<Task> {
  return useServerRecord(`/tasks/${id}`);
}

export function useSaveTask(id: string | undefined): (input: TaskChanges) => Promise<Task> {
  const send = useSend();
  return (input) => (id ? send('PATCH', `/tasks/${id}`, input) : send('POST', '/tasks', input));
}
