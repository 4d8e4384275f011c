import { createHash, sign } from 'node:crypto';
import { saudi, saudiTimeOf } from '@mizan/domain/eInvoiceNames';
import { needsClearance } from '@mizan/domain/eInvoiceRules';
import { basicTaxQrFields, encodeTaxQr } from '@mizan/domain/taxQr';
import type { Signer } from '../parts';
import { attachmentXml, bodyXml, headXml } from './documentXml';
import { plainText } from './elements';
import { hexDigestOf, signatureReferenceXml, signatureXml, UBL } from './signatureXml';
import type { Link, TaxDocument } from './taxDocument';

/** What the first document of a chain gives as the hash before it. */
export const FIRST_HASH = hexDigestOf('0');

const ROOT =
  `<Invoice xmlns="${UBL}:Invoice-2" xmlns:cac="${UBL}:CommonAggregateComponents-2"` +
  ` xmlns:cbc="${UBL}:CommonBasicComponents-2" xmlns:ext="${UBL}:CommonExtensionComponents-2">`;

export interface StampedXml extends Link {
  hash: string;
  qr: string;
  xml: string;
}

export function stampXml(document: TaxDocument, link: Link, signer: Signer, now: Date): StampedXml {
  const { certificate, privateKey } = signer;
  const head = headXml(document, link);
  const body = bodyXml(document);

  // The hash covers all but the signature and the QR. Unlike in XAdES, it is the hash that is signed.
  const digest = createHash('sha256').update(`${ROOT}${head}${body}</Invoice>`).digest();
  const hash = digest.toString('base64');
  const signature = sign('sha256', digest, privateKey).toString('base64');

  const company = { ...document.company, name: plainText(document.company.name) };
  const qr = encodeTaxQr([
    ...basicTaxQrFields({ ...document, company }, saudi),
    hash,
    signature,
    Buffer.from(certificate.publicKey, 'base64'),
    ...(needsClearance(document) ? [] : [Buffer.from(certificate.signature, 'base64')]),
  ]);

  const xml = [
    '<?xml version="1.0" encoding="UTF-8"?>\n',
    ROOT,
    signatureXml({ hash, signature, certificate, time: saudiTimeOf(now) }),
    head,
    attachmentXml('QR', qr),
    signatureReferenceXml,
    body,
    '</Invoice>',
  ].join('');
  return { ...link, hash, qr, xml };
}
