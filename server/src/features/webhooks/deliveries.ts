import type { Delivery } from '@mizan/domain/api/websiteConnections';
import type { Refusal } from '@mizan/domain/refusals';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { notify } from '../../changes/notify';
import type { Context } from '../../context';
import type { ConnectionRow } from '../../db/schema/websiteConnections';
import { updateConnection } from '../websiteConnections/saveConnection';
import { orderRefused } from './notices';

const PROBLEMS_KEPT = 5;

export function noteAccepted(context: Context, connectionId: string): void {
  noteDelivery(context, connectionId, null);
}

export function noteRefused(context: Context, connection: ConnectionRow, refusal: Refusal): void {
  const { code, fields = {} } = refusal;
  noteDelivery(context, connection.id, {
    code,
    fields: Object.fromEntries(Object.entries(fields).slice(0, PROBLEMS_KEPT)),
  });

  // A developer reads the answers to their own site. Nobody reads those to a store.
  const isLostOrder = connection.kind !== 'custom' && !couldBeAnyone(refusal);
  if (isLostOrder && connection.lastDelivery?.refusal?.code !== code) {
    notify(context, orderRefused(context, connection, code));
  }
}

/** A flood, or what anyone who knows the address can send, costs one write a minute at most. */
export function isRepeatedNoise(
  { now }: Context,
  { lastDelivery }: ConnectionRow,
  refusal: Refusal,
): boolean {
  const isNoise = couldBeAnyone(refusal) || refusal.code === 'tooManyRequests';
  if (!isNoise || !lastDelivery?.refusal) return false;
  return differenceInMinutes(now, lastDelivery.at) < 1;
}

function couldBeAnyone({ code }: Refusal): boolean {
  return code === 'badSignature' || code === 'bodyTooLarge';
}

function noteDelivery(context: Context, id: string, refusal: Delivery['refusal']): void {
  updateConnection(context, id, { lastDelivery: { at: context.now.toISOString(), refusal } });
}
