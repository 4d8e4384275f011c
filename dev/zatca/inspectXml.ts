import { createHash, verify } from 'node:crypto';
import { encodeTaxQr } from '@mizan/domain/taxQr';
import { DOMParser } from '@xmldom/xmldom';
import { C14nCanonicalization } from 'xml-crypto';
import { hexDigestOf, withNamespaces } from '../../server/src/features/eInvoicing/xml/signatureXml';
import { inspectCertificate } from './inspectCertificate';

/** A stamped document as its receiver reads it. */
export interface Inspection {
  uuid: string;
  /** Such as `388/02` for a simplified invoice. */
  type: string;
  isSimplified: boolean;
  sellerVatNumber: string;
  buyerVatNumber: string;
  certificate: string;
  counter: number;
  previousHash: string;
  /** Worked out afresh, by parsing and canonicalising. The server's own way does neither. */
  hash: string;
  /** The names of the checks that it fails. */
  faults: string[];
}

export function inspectXml(xml: string): Inspection {
  const root = parse(xml);
  const typeCode = find(root, 'cbc:InvoiceTypeCode');
  const subtype = typeCode?.getAttribute('name')?.slice(0, 2);
  const read = {
    uuid: textAt(root, 'cbc:UUID'),
    type: `${typeCode?.textContent}/${subtype}`,
    isSimplified: subtype === '02',
    sellerVatNumber: textAt(root, 'cac:AccountingSupplierParty', 'cbc:CompanyID'),
    buyerVatNumber: textAt(root, 'cac:AccountingCustomerParty', 'cbc:CompanyID'),
    certificate: textAt(root, 'ds:X509Certificate'),
    counter: Number(textAt(referenceNamed(root, 'ICV'), 'cbc:UUID')),
    previousHash: attachmentNamed(root, 'PIH'),
    hash: hashOf(parse(xml)),
  };
  const checks = { ...stampChecks(xml, root, read), qr: isQrRight(root, read) };
  const faults = Object.entries(checks)
    .filter(([, holds]) => !holds)
    .map(([name]) => name);
  return { ...read, faults };
}

function hashOf(root: Element): string {
  const unhashed = [
    find(root, 'ext:UBLExtensions'),
    find(root, 'cac:Signature'),
    referenceNamed(root, 'QR'),
  ];
  for (const element of unhashed) element?.parentNode?.removeChild(element);
  return createHash('sha256').update(new C14nCanonicalization().process(root, {})).digest('base64');
}

type Reading = Omit<Inspection, 'faults'>;

function stampChecks(
  xml: string,
  root: Element,
  { hash, certificate }: Reading,
): Record<string, boolean> {
  const { issuer, serial, key } = inspectCertificate(certificate);
  const properties = /<xades:SignedProperties.*<\/xades:SignedProperties>/s.exec(xml)?.[0] ?? '';
  const [ofDocument, ofProperties, ofCertificate] = all(root, 'ds:DigestValue').map(
    (digest) => digest.textContent,
  );
  return {
    hash: ofDocument === hash,
    signature: verify('sha256', bytesOf(hash), key, bytesOf(textAt(root, 'ds:SignatureValue'))),
    signedProperties: ofProperties === hexDigestOf(withNamespaces(properties)),
    certificateDigest: ofCertificate === hexDigestOf(certificate),
    issuer: textAt(root, 'ds:X509IssuerName') === issuer,
    serial: textAt(root, 'ds:X509SerialNumber') === serial,
  };
}

function isQrRight(root: Element, read: Reading): boolean {
  const certificate = inspectCertificate(read.certificate);
  const expected = encodeTaxQr([
    textAt(root, 'cac:AccountingSupplierParty', 'cbc:RegistrationName'),
    read.sellerVatNumber,
    `${textAt(root, 'cbc:IssueDate')}T${textAt(root, 'cbc:IssueTime')}`,
    textAt(root, 'cbc:PayableAmount'),
    textAt(root, 'cac:TaxTotal', 'cbc:TaxAmount'),
    read.hash,
    textAt(root, 'ds:SignatureValue'),
    bytesOf(certificate.publicKey),
    ...(read.isSimplified ? [bytesOf(certificate.signature)] : []),
  ]);
  return attachmentNamed(root, 'QR') === expected;
}

export function parse(xml: string): Element {
  const errorHandler = (_level: string, message: string): never => {
    throw new Error(message);
  };
  return new DOMParser({ errorHandler }).parseFromString(xml, 'text/xml').documentElement;
}

function all(parent: Element | undefined, name: string): Element[] {
  return Array.from(parent?.getElementsByTagName(name) ?? []);
}

/** The text of the first element down a path of descendants. */
export function textAt(parent: Element | undefined, ...path: string[]): string {
  return path.reduce(find, parent)?.textContent ?? '';
}

function find(parent: Element | undefined, name: string): Element | undefined {
  return all(parent, name)[0];
}

function referenceNamed(root: Element, name: string): Element | undefined {
  return all(root, 'cac:AdditionalDocumentReference').find(
    (reference) => textAt(reference, 'cbc:ID') === name,
  );
}

function attachmentNamed(root: Element, name: string): string {
  return textAt(referenceNamed(root, name), 'cbc:EmbeddedDocumentBinaryObject');
}

function bytesOf(base64: string): Buffer {
  return Buffer.from(base64, 'base64');
}
