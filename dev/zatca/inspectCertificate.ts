import { X509Certificate, type KeyObject } from 'node:crypto';
import { readCertificate } from '../../server/src/features/eInvoicing/gateway/certificates';
import type { Certificate } from '../../server/src/features/eInvoicing/parts';

export interface InspectedCertificate extends Certificate {
  key: KeyObject;
  /** From its alternative name. Empty where that is not in the standard's form. */
  unit: string;
  vatNumber: string;
}

// Every document brings its certificate along, and reading one is slow.
const seen = new Map<string, InspectedCertificate>();

export function inspectCertificate(text: string): InspectedCertificate {
  const certificate = seen.get(text) ?? read(text);
  seen.set(text, certificate);
  return certificate;
}

function read(text: string): InspectedCertificate {
  const { publicKey, subjectAltName = '' } = new X509Certificate(Buffer.from(text, 'base64'));
  return {
    ...readCertificate(text),
    key: publicKey,
    unit: /SN=(1-\w+\|2-\w+\|3-[\w-]+)/.exec(subjectAltName)?.[1] ?? '',
    vatNumber: /UID=(\d{15})/.exec(subjectAltName)?.[1] ?? '',
  };
}
