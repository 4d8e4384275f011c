import { createPublicKey, sign, X509Certificate, type KeyObject } from 'node:crypto';
import { Attributes, CertificationRequest, CertificationRequestInfo } from '@peculiar/asn1-csr';
import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';
import type { Applicant, Certificate } from '../parts';

export const oids = {
  commonName: '2.5.4.3',
  serial: '2.5.4.4',
  country: '2.5.4.6',
  organization: '2.5.4.10',
  organizationUnit: '2.5.4.11',
  title: '2.5.4.12',
  businessCategory: '2.5.4.15',
  registeredAddress: '2.5.4.26',
  userId: '0.9.2342.19200300.100.1.1',
  templateName: '1.3.6.1.4.1.311.20.2',
  extensionRequest: '1.2.840.113549.1.9.14',
};

export const ecdsaWithSha256 = new x509.AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.2' });

const STANDARD_AND_SIMPLIFIED = '1100';
const LONGEST_ORGANIZATION = 64;

/** A PKCS #10 request in PEM. `template` tells the authority's live system from its simulation. */
export function createSigningRequest(
  applicant: Applicant,
  privateKey: KeyObject,
  template: string,
): string {
  const { unitId, seller, memberTin } = applicant;
  const publicKey = createPublicKey(privateKey).export({ type: 'spki', format: 'der' });
  const extensions = new x509.Extensions([
    extension(oids.templateName, new x509.DirectoryString({ printableString: template })),
    extension(x509.id_ce_subjectAltName, alternativeNameOf(applicant)),
  ]);
  const info = new CertificationRequestInfo({
    subject: directoryName({
      [oids.country]: 'SA',
      [oids.organizationUnit]: memberTin ?? 'Head office',
      [oids.organization]: [...seller.name].slice(0, LONGEST_ORGANIZATION).join(''),
      [oids.commonName]: `Mizan-${unitId}`,
    }),
    subjectPKInfo: AsnConvert.parse(publicKey, x509.SubjectPublicKeyInfo),
    attributes: new Attributes([
      new x509.Attribute({
        type: oids.extensionRequest,
        values: [AsnConvert.serialize(extensions)],
      }),
    ]),
  });

  const request = new CertificationRequest({
    certificationRequestInfo: info,
    signatureAlgorithm: ecdsaWithSha256,
    signature: signatureOver(info, privateKey),
  });
  const lines = derOf(request)
    .toString('base64')
    .replace(/.{1,64}/g, '$&\n');
  return `-----BEGIN CERTIFICATE REQUEST-----\n${lines}-----END CERTIFICATE REQUEST-----\n`;
}

/** `text` is the certificate's DER in base64. */
export function readCertificate(text: string): Certificate {
  const der = Buffer.from(text, 'base64');
  const { issuer, serialNumber, publicKey, validTo } = new X509Certificate(der);
  return {
    text,
    issuer: issuer.split('\n').reverse().join(', '),
    serial: BigInt(`0x${serialNumber}`).toString(),
    publicKey: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
    signature: Buffer.from(AsnConvert.parse(der, x509.Certificate).signatureValue).toString(
      'base64',
    ),
    endsAt: new Date(validTo).toISOString(),
  };
}

export function directoryName(parts: Record<string, string>): x509.Name {
  return new x509.Name(
    Object.entries(parts).map(([type, text]) => {
      const value = new x509.AttributeValue(
        type === oids.country ? { printableString: text } : { utf8String: text },
      );
      return new x509.RelativeDistinguishedName([new x509.AttributeTypeAndValue({ type, value })]);
    }),
  );
}

export function derOf(value: object): Buffer {
  return Buffer.from(AsnConvert.serialize(value));
}

export function signatureOver(value: object, privateKey: KeyObject): ArrayBuffer {
  return new Uint8Array(sign('sha256', derOf(value), privateKey)).buffer;
}

function alternativeNameOf({
  unitId,
  seller: { taxNo, address },
}: Applicant): x509.SubjectAlternativeName {
  const name = directoryName({
    [oids.serial]: `1-Mizan|2-Server|3-${unitId}`,
    [oids.userId]: taxNo ?? '',
    [oids.title]: STANDARD_AND_SIMPLIFIED,
    [oids.registeredAddress]: [address?.buildingNumber, address?.street, address?.city].join(' '),
    [oids.businessCategory]: 'Trade',
  });
  return new x509.SubjectAlternativeName([new x509.GeneralName({ directoryName: name })]);
}

function extension(extnID: string, value: object): x509.Extension {
  return new x509.Extension({ extnID, extnValue: new OctetString(AsnConvert.serialize(value)) });
}
