import type { KeyObject } from 'node:crypto';
import type { Trader } from '@mizan/domain/api/documents';
import type { GatewayMessage } from '@mizan/domain/api/eInvoicing';

/** What a server that offers e-invoicing is handed. `createEInvoicingParts` makes them. */
export interface EInvoicingParts {
  gateway: Gateway;
  vault: Vault;
}

/** What a stamp quotes from its certificate. Bytes are in base64. */
export interface Certificate {
  text: string;
  issuer: string;
  serial: string;
  publicKey: string;
  signature: string;
  endsAt: string;
}

export interface Signer {
  privateKey: KeyObject;
  certificate: Certificate;
}

export interface Credentials extends Signer {
  token: string;
  secret: string;
}

export interface Vault {
  seal(credentials: Credentials): string;
  /** Undefined if they were sealed under another secret. */
  open(sealed: string): Credentials | undefined;
}

/** Who asks for a certificate. */
export interface Applicant {
  unitId: string;
  seller: Trader;
  memberTin?: string;
}

export interface Grant {
  credentials: Credentials;
  /** Given while the credentials serve only for the trial documents. */
  trialId?: string;
}

export interface Submission {
  uuid: string;
  hash: string;
  xml: string;
}

export type Verdict =
  | { outcome: 'accepted'; messages: GatewayMessage[]; cleared?: { xml: string; qr?: string } }
  | { outcome: 'rejected'; messages: GatewayMessage[] }
  | { outcome: 'unauthorized' }
  | { outcome: 'unavailable' };

/** The tax authority. The calls that ask for a certificate throw a Refusal when they get none. */
export interface Gateway {
  apply(applicant: Applicant, code: string): Promise<Grant>;
  renew(current: Credentials, applicant: Applicant, code: string): Promise<Grant>;
  sendTrial(credentials: Credentials, document: Submission): Promise<Verdict>;
  finishTrial(credentials: Credentials, trialId: string): Promise<Credentials>;
  report(credentials: Credentials, document: Submission): Promise<Verdict>;
  clear(credentials: Credentials, document: Submission): Promise<Verdict>;
}
