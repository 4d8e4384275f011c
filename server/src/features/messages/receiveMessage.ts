import { toSearchText } from '@mizan/domain/arabicText';
import { phoneSpellings } from '@mizan/domain/phones';
import { and, eq } from 'drizzle-orm';
import { listTeam } from '../../changes/audience';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { messages, messageThreads, type ThreadRow } from '../../db/schema/messages';
import type { ConnectionRow } from '../../db/schema/websiteConnections';
import { asLastMessage } from './lastMessage';
import { messageArrived } from './notices';

export interface IncomingMessage {
  externalRef: string;
  threadRef: string;
  customerName: string;
  phone: string | null;
  body: string;
}

type Connection = Pick<ConnectionRow, 'id' | 'branchId'>;

/** A message that has arrived before answers with the first one's ids, and changes nothing. */
export function receiveMessage(
  context: Context,
  connection: Connection,
  incoming: IncomingMessage,
): { id: string; threadId: string } {
  const { db, company, now } = context;
  const { externalRef, body } = incoming;
  const earlier = db
    .select({ id: messages.id, threadId: messages.threadId })
    .from(messages)
    .where(and(eq(messages.connectionId, connection.id), eq(messages.externalRef, externalRef)))
    .get();
  if (earlier) return earlier;

  const message = { id: newId(), externalRef, body, at: now.toISOString() };
  const thread = openThread(context, connection, { ...incoming, ...message });
  db.insert(messages)
    .values({
      ...message,
      companyId: company.id,
      connectionId: connection.id,
      threadId: thread.id,
      fromCustomer: true,
    })
    .run();
  notify(context, messageArrived(context, listTeam(context), thread));
  return { id: message.id, threadId: thread.id };
}

/** Starts the message's thread, or reopens it. */
function openThread(
  { db, company }: Context,
  connection: Connection,
  message: IncomingMessage & { id: string; at: string },
): ThreadRow {
  const { threadRef, customerName } = message;
  const isThread = and(
    eq(messageThreads.connectionId, connection.id),
    eq(messageThreads.threadRef, threadRef),
  );
  const earlier = db.select().from(messageThreads).where(isThread).get();
  const phone = message.phone ?? earlier?.phone ?? null;
  const latest = {
    ...asLastMessage(message),
    branchId: connection.branchId,
    customerName,
    phone,
    searchText: toSearchText(customerName, ...phoneSpellings(phone)),
    handled: false,
  };

  if (earlier) return db.update(messageThreads).set(latest).where(isThread).returning().get();
  return db
    .insert(messageThreads)
    .values({
      ...latest,
      id: newId(),
      companyId: company.id,
      connectionId: connection.id,
      threadRef,
    })
    .returning()
    .get();
}
