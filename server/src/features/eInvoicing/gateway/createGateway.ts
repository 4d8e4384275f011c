import { generateKeyPairSync, type KeyObject } from 'node:crypto';
import { Refusal } from '@mizan/domain/refusals';
import type { Applicant, Credentials, Gateway, Submission, Verdict } from '../parts';
import { call, type Call, type Connection, type Reply } from './call';
import { createSigningRequest } from './certificates';
import { readGrant, readVerdict } from './replies';

const CLEARANCE_IS_OFF = 303;
const TRIALS_NEEDED = 428;

/** The kind of certificate that the gateway at this address issues. */
export function templateOf({ url }: Connection): string {
  return /\/simulation\/?$/.test(url) ? 'PREZATCA-Code-Signing' : 'ZATCA-Code-Signing';
}

export function createGateway(connection: Connection): Gateway {
  async function requestCertificate(
    target: Omit<Call, 'body'>,
    applicant: Applicant,
    code: string,
  ): Promise<{ reply: Reply; privateKey: KeyObject }> {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'secp256k1' });
    const csr = btoa(createSigningRequest(applicant, privateKey, templateOf(connection)));
    const reply = await call(connection, { ...target, headers: { OTP: code }, body: { csr } });
    return { reply, privateKey };
  }

  function submit(target: Omit<Call, 'body'>, { uuid, hash, xml }: Submission): Promise<Reply> {
    const body = { invoiceHash: hash, uuid, invoice: Buffer.from(xml).toString('base64') };
    return call(connection, { ...target, body });
  }

  async function report(as: Credentials, document: Submission): Promise<Verdict> {
    const target = { path: '/invoices/reporting/single', as, headers: { 'Clearance-Status': '0' } };
    return readVerdict(await submit(target, document), [208, 409]);
  }

  return {
    async apply(applicant, code) {
      const { reply, privateKey } = await requestCertificate(
        { path: '/compliance' },
        applicant,
        code,
      );
      const { credentials, requestId } = readGrant(reply, privateKey);
      return { credentials, trialId: requestId };
    },

    async renew(as, applicant, code) {
      const target = { method: 'PATCH', path: '/production/csids', as } as const;
      const { reply, privateKey } = await requestCertificate(target, applicant, code);
      if (reply.status === 401) throw new Refusal('renewalRefused');
      const { credentials, requestId } = readGrant(reply, privateKey);
      return { credentials, trialId: reply.status === TRIALS_NEEDED ? requestId : undefined };
    },

    async sendTrial(as, document) {
      return readVerdict(await submit({ path: '/compliance/invoices', as }, document));
    },

    async finishTrial(as, trialId) {
      const body = { compliance_request_id: trialId };
      const reply = await call(connection, { path: '/production/csids', as, body });
      return readGrant(reply, as.privateKey).credentials;
    },

    report,

    async clear(as, document) {
      const target = {
        path: '/invoices/clearance/single',
        as,
        headers: { 'Clearance-Status': '1' },
      };
      const reply = await submit(target, document);
      return reply.status === CLEARANCE_IS_OFF ? report(as, document) : readVerdict(reply, [208]);
    },
  };
}
