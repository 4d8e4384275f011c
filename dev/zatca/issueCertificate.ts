import { createPublicKey, generateKeyPairSync, randomBytes, verify } from 'node:crypto';
import { CertificationRequest } from '@peculiar/asn1-csr';
import { AsnConvert } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import { addYears } from 'date-fns/addYears';
import {
  derOf,
  directoryName,
  ecdsaWithSha256,
  oids,
  signatureOver,
} from '../../server/src/features/eInvoicing/gateway/certificates';

type Holder = Pick<x509.TBSCertificate, 'subject' | 'subjectPublicKeyInfo' | 'extensions'>;

const authorityKey = generateKeyPairSync('ec', { namedCurve: 'prime256v1' }).privateKey;

/** Undefined unless the PEM request is signed by its own key, on the curve that the standard names. */
export function holderOfRequest(pem: string): Holder | undefined {
  const der = Buffer.from(pem.replace(/-----.*-----/g, ''), 'base64');
  const { certificationRequestInfo: info, signature } = AsnConvert.parse(der, CertificationRequest);
  const key = createPublicKey({ key: derOf(info.subjectPKInfo), format: 'der', type: 'spki' });
  const extensions = info.attributes.find(({ type }) => type === oids.extensionRequest)?.values[0];

  if (!extensions || key.asymmetricKeyDetails?.namedCurve !== 'secp256k1') return undefined;
  if (!verify('sha256', derOf(info), key, Buffer.from(signature))) return undefined;
  return {
    subject: info.subject,
    subjectPublicKeyInfo: info.subjectPKInfo,
    extensions: AsnConvert.parse(extensions, x509.Extensions),
  };
}

export function holderOfCertificate(text: string): Holder {
  return AsnConvert.parse(Buffer.from(text, 'base64'), x509.Certificate).tbsCertificate;
}

/** A certificate that lasts a year, as base64. */
export function issueCertificate(
  { subject, subjectPublicKeyInfo, extensions }: Holder,
  now: Date,
): string {
  const tbsCertificate = new x509.TBSCertificate({
    version: x509.Version.v3,
    serialNumber: new Uint8Array([0x11, ...randomBytes(18)]).buffer,
    signature: ecdsaWithSha256,
    issuer: directoryName({ [oids.organization]: 'Mizan', [oids.commonName]: 'Stand-in gateway' }),
    validity: new x509.Validity({ notBefore: now, notAfter: addYears(now, 1) }),
    subject,
    subjectPublicKeyInfo,
    extensions,
  });
  const signatureValue = signatureOver(tbsCertificate, authorityKey);
  return derOf(
    new x509.Certificate({ tbsCertificate, signatureAlgorithm: ecdsaWithSha256, signatureValue }),
  ).toString('base64');
}
