import { createHmac, timingSafeEqual } from 'node:crypto';
import type { ConnectionKind } from '@mizan/domain/api/websiteConnections';
import { limits } from '@mizan/domain/limits';
import { Refusal } from '@mizan/domain/refusals';
import type { Request } from 'express';
import type { ConnectionRow } from '../../db/schema/websiteConnections';
import { tidyJson } from '../../http/tidyJson';
import type { Services } from '../../services';

/** Each kind sends the HMAC-SHA256 of the raw body. */
const signatures: Record<ConnectionKind, { header: string; encoding: 'hex' | 'base64' }> = {
  custom: { header: 'X-Signature', encoding: 'hex' },
  salla: { header: 'X-Salla-Signature', encoding: 'hex' },
  woocommerce: { header: 'X-WC-Webhook-Signature', encoding: 'base64' },
};

export function rawBodyOf(request: Request): Buffer {
  return request.body ?? Buffer.alloc(0);
}

/** Nothing is parsed until the signature has been checked. */
export function readDelivery(
  { rates }: Services,
  request: Request,
  kind: ConnectionKind,
  { id, secret }: ConnectionRow,
): unknown {
  if (!isSigned(request, kind, secret)) throw new Refusal('badSignature');
  rates.count(id, limits.deliveriesPerMinute);
  return tidyJson(parseJson(rawBodyOf(request)));
}

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new Refusal('invalidInput', { request: 'notJson' });
  }
}

function isSigned(request: Request, kind: ConnectionKind, secret: string): boolean {
  const { header, encoding } = signatures[kind];
  const text = request.get(header) ?? '';
  // Compared as text, because decoding would drop whatever follows a valid signature.
  const sent = Buffer.from(encoding === 'hex' ? text.toLowerCase() : text);
  const expected = Buffer.from(
    createHmac('sha256', secret).update(rawBodyOf(request)).digest(encoding),
  );
  return sent.length === expected.length && timingSafeEqual(sent, expected);
}
