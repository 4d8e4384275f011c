import { createHash } from 'node:crypto';
import type { Certificate } from '../parts';
import { field, group } from './elements';

const SIGNATURE_ID = 'urn:oasis:names:specification:ubl:signature:Invoice';
const SIGNATURE_METHOD = 'urn:oasis:names:specification:ubl:dsig:enveloped:xades';
const C14N = 'http://www.w3.org/2006/12/xml-c14n11';
const SHA_256 = 'http://www.w3.org/2001/04/xmlenc#sha256';
const DS = 'xmlns:ds="http://www.w3.org/2000/09/xmldsig#"';
const XADES = 'xmlns:xades="http://uri.etsi.org/01903/v1.3.2#"';
export const UBL = 'urn:oasis:names:specification:ubl:schema:xsd';

const unhashed = [
  'ext:UBLExtensions',
  'cac:Signature',
  "cac:AdditionalDocumentReference[cbc:ID='QR']",
];
const transforms = group(
  'ds:Transforms',
  ...unhashed.map(
    (element) =>
      '<ds:Transform Algorithm="http://www.w3.org/TR/1999/REC-xpath-19991116">' +
      `<ds:XPath>not(//ancestor-or-self::${element})</ds:XPath></ds:Transform>`,
  ),
  `<ds:Transform Algorithm="${C14N}"/>`,
);

export const signatureReferenceXml = group(
  'cac:Signature',
  field('cbc:ID', SIGNATURE_ID),
  field('cbc:SignatureMethod', SIGNATURE_METHOD),
);

/** The authority's own form of digest: base64 of the hash's hex text, not of its bytes. */
export function hexDigestOf(text: string): string {
  return Buffer.from(createHash('sha256').update(text).digest('hex')).toString('base64');
}

interface Signing {
  hash: string;
  signature: string;
  certificate: Certificate;
  time: string;
}

export function signatureXml({ hash, signature, certificate, time }: Signing): string {
  const properties = signedPropertiesXml(certificate, time);
  return `<ext:UBLExtensions><ext:UBLExtension>
<ext:ExtensionURI>${SIGNATURE_METHOD}</ext:ExtensionURI>
<ext:ExtensionContent>
<sig:UBLDocumentSignatures xmlns:sig="${UBL}:CommonSignatureComponents-2" xmlns:sac="${UBL}:SignatureAggregateComponents-2" xmlns:sbc="${UBL}:SignatureBasicComponents-2">
<sac:SignatureInformation>
<cbc:ID>urn:oasis:names:specification:ubl:signature:1</cbc:ID>
<sbc:ReferencedSignatureID>${SIGNATURE_ID}</sbc:ReferencedSignatureID>
<ds:Signature ${DS} Id="signature">
  <ds:SignedInfo>
    <ds:CanonicalizationMethod Algorithm="${C14N}"/>
    <ds:SignatureMethod Algorithm="http://www.w3.org/2001/04/xmldsig-more#ecdsa-sha256"/>
    <ds:Reference Id="invoiceSignedData" URI="">
      ${transforms}
      <ds:DigestMethod Algorithm="${SHA_256}"/>
      <ds:DigestValue>${hash}</ds:DigestValue>
    </ds:Reference>
    <ds:Reference Type="http://www.w3.org/2000/09/xmldsig#SignatureProperties" URI="#xadesSignedProperties">
      <ds:DigestMethod Algorithm="${SHA_256}"/>
      <ds:DigestValue>${hexDigestOf(withNamespaces(properties))}</ds:DigestValue>
    </ds:Reference>
  </ds:SignedInfo>
  <ds:SignatureValue>${signature}</ds:SignatureValue>
  <ds:KeyInfo><ds:X509Data>${field('ds:X509Certificate', certificate.text)}</ds:X509Data></ds:KeyInfo>
  <ds:Object><xades:QualifyingProperties ${XADES} Target="signature">${properties}</xades:QualifyingProperties></ds:Object>
</ds:Signature>
</sac:SignatureInformation>
</sig:UBLDocumentSignatures>
</ext:ExtensionContent>
</ext:UBLExtension></ext:UBLExtensions>`;
}

// This fragment is digested as literal text, so it keeps the indentation of the official samples.
function signedPropertiesXml({ text, issuer, serial }: Certificate, time: string): string {
  return `<xades:SignedProperties Id="xadesSignedProperties">
    <xades:SignedSignatureProperties>
        <xades:SigningTime>${time}</xades:SigningTime>
        <xades:SigningCertificate>
            <xades:Cert>
                <xades:CertDigest>
                    <ds:DigestMethod Algorithm="${SHA_256}"/>
                    <ds:DigestValue>${hexDigestOf(text)}</ds:DigestValue>
                </xades:CertDigest>
                <xades:IssuerSerial>
                    ${field('ds:X509IssuerName', issuer)}
                    <ds:X509SerialNumber>${serial}</ds:X509SerialNumber>
                </xades:IssuerSerial>
            </xades:Cert>
        </xades:SigningCertificate>
    </xades:SignedSignatureProperties>
</xades:SignedProperties>`.replaceAll('\n', `\n${' '.repeat(32)}`);
}

export function withNamespaces(properties: string): string {
  return properties.replace(' Id=', ` ${XADES} Id=`).replace(/<ds:\w+/g, `$& ${DS}`);
}
