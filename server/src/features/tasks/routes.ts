import { noInput } from '@mizan/domain/api/fields';
import { taskChangesSchema, taskInputSchema, taskQuerySchema } from '@mizan/domain/api/tasks';
import { route } from '../../http/route';
import { commentRoutes } from '../comments/routes';
import { findTaskThread, getTask, listTasks } from './queries';
import { addTask, changeTask } from './saveTask';

export const taskRoutes = [
  route.get('/tasks', taskQuerySchema, listTasks),
  route.get('/tasks/:id', noInput, (context, _input, id) => getTask(context, id)),
  route.create('/tasks', taskInputSchema, addTask),
  route.patch('/tasks/:id', taskChangesSchema, changeTask),
  ...commentRoutes('/tasks/:id/comments', findTaskThread),
];
