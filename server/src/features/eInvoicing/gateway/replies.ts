import type { KeyObject } from 'node:crypto';
import { Refusal } from '@mizan/domain/refusals';
import { DOMParser } from '@xmldom/xmldom';
import { array, object, string, type AnySchema, type InferType } from 'yup';
import type { Credentials, Verdict } from '../parts';
import type { Reply } from './call';
import { readCertificate } from './certificates';

const messages = array(object({ code: string().ensure(), message: string().ensure() }))
  .ensure()
  .required();

const verdictBody = object({
  validationResults: object({ warningMessages: messages, errorMessages: messages }).nullable(),
  clearedInvoice: string().nullable(),
});

// A renewal that asks for the trial documents again wraps its fields in `value`.
const grantBody = object({
  requestID: string().required(),
  binarySecurityToken: string().required(),
  secret: string().required(),
}).transform((body: { value?: object }) => body.value ?? body);

function readBody<Schema extends AnySchema>(
  schema: Schema,
  { text }: Reply,
): InferType<Schema> | undefined {
  try {
    return schema.validateSync(JSON.parse(text), { stripUnknown: true });
  } catch {
    return undefined;
  }
}

/** `repeated` holds the statuses by which this call says that it has accepted the document before. */
export function readVerdict(reply: Reply, repeated: number[] = []): Verdict {
  const { status } = reply;
  const body = readBody(verdictBody, reply);
  const { warningMessages = [], errorMessages = [] } = body?.validationResults ?? {};
  if (status === 401) return { outcome: 'unauthorized' };
  if (status === 400 || status === 413) {
    return { outcome: 'rejected', messages: [...errorMessages, ...warningMessages] };
  }

  // A 200 that is not JSON is some proxy's page, and no acceptance.
  const isNew = (status === 200 || status === 202) && body !== undefined;
  if (!isNew && !repeated.some((each) => each === status)) return { outcome: 'unavailable' };
  const cleared = body?.clearedInvoice ? readCleared(body.clearedInvoice) : undefined;
  return { outcome: 'accepted', messages: warningMessages, cleared };
}

function readCleared(base64: string): { xml: string; qr?: string } {
  const xml = Buffer.from(base64, 'base64').toString();
  const document = new DOMParser().parseFromString(xml, 'text/xml');
  const textIn = (parent: Element | undefined, name: string): string | undefined =>
    parent?.getElementsByTagNameNS('*', name)[0]?.textContent?.trim();

  const references = Array.from(
    document.getElementsByTagNameNS('*', 'AdditionalDocumentReference'),
  );
  const reference = references.find((each) => textIn(each, 'ID') === 'QR');
  return { xml, qr: textIn(reference, 'EmbeddedDocumentBinaryObject') };
}

export function readGrant(
  reply: Reply,
  privateKey: KeyObject,
): { credentials: Credentials; requestId: string } {
  if (reply.status === 400 && /OTP/i.test(reply.text)) throw new Refusal('portalCodeRefused');
  if (reply.status === 400 || reply.status === 401) throw new Refusal('joiningRefused');

  const body = readBody(grantBody, reply);
  if (!body) throw new Refusal('gatewayUnavailable');
  const { binarySecurityToken: token, secret, requestID: requestId } = body;
  return {
    requestId,
    credentials: { privateKey, token, secret, certificate: readCertificate(atob(token)) },
  };
}
