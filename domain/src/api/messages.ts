import type { InferType } from 'yup';
import { limits } from '../limits';
import { exactly, id, queryFlag, requiredText } from './fields';
import { listQuerySchema } from './paging';

export const threadQuerySchema = listQuerySchema.shape({ handled: queryFlag, branchId: id });
export type ThreadQuery = InferType<typeof threadQuerySchema>;

export const replyInputSchema = exactly({ id, body: requiredText(limits.messageLength) });
export type ReplyInput = InferType<typeof replyInputSchema>;

export const handledInputSchema = exactly({
  /** The last message that the user saw, so that a newer one is not put away unread. */
  lastMessageId: id,
});
export type HandledInput = InferType<typeof handledInputSchema>;

export interface MessageThread {
  id: string;
  branchId: string;
  customerName: string;
  phone: string | null;
  /** The customer who has this phone number. */
  customer: { id: string; name: string } | null;
  handled: boolean;
  lastMessageId: string;
  /** How the last message begins. */
  preview: string;
  lastAt: string;
}

export interface Message {
  id: string;
  fromCustomer: boolean;
  body: string;
  at: string;
  /** Who wrote a reply. */
  authorName: string | null;
  /** Null while a reply waits for the website. */
  collectedAt: string | null;
}
