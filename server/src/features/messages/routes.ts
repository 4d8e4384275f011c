import { noInput } from '@mizan/domain/api/fields';
import {
  handledInputSchema,
  replyInputSchema,
  threadQuerySchema,
} from '@mizan/domain/api/messages';
import { listQuerySchema } from '@mizan/domain/api/paging';
import { route } from '../../http/route';
import { addReply, markHandled } from './answerThread';
import { getThread, listMessages, listThreads } from './queries';

export const messageRoutes = [
  route.get('/message-threads', threadQuerySchema, listThreads),
  route.get('/message-threads/:id', noInput, (context, _input, id) => getThread(context, id)),
  route.get('/message-threads/:id/messages', listQuerySchema.omit(['search']), listMessages),
  route.create('/message-threads/:id/messages', replyInputSchema, addReply),
  route.post('/message-threads/:id/handled', handledInputSchema, markHandled),
];
