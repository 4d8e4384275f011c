import { randomUUID } from 'node:crypto';
import { tidyNumber } from '@mizan/domain/addresses';
import { isVatGroup, type PortalCode } from '@mizan/domain/api/eInvoicing';
import { toLatinDigits } from '@mizan/domain/arabicText';
import { Refusal } from '@mizan/domain/refusals';
import { companyAsTrader } from '@mizan/domain/traders';
import { eq } from 'drizzle-orm';
import { recordAudit } from '../../changes/audit';
import { commit, type Context } from '../../context';
import { newId } from '../../db/ids';
import { companies } from '../../db/schema/companies';
import { eInvoiceSecrets, eInvoiceUnits } from '../../db/schema/eInvoicing';
import type { Services } from '../../services';
import type { Applicant, Credentials, EInvoicingParts, Grant } from './parts';
import { inGoodOrder } from './recordVerdict';
import { trialDocuments } from './trialDocuments';
import {
  changeUnit,
  credentialsOf,
  findLatestUnit,
  requireFitSeller,
  retireUnit,
  standingOf,
} from './units';
import { FIRST_HASH, stampXml } from './xml/stampXml';

/** Makes the server a new issuing unit of the company. Nothing is stored unless every step passes. */
export async function join(services: Services, context: Context, input: PortalCode): Promise<void> {
  const { db, company } = context;
  const { gateway, vault } = requireParts(services);
  const standing = standingOf(context, findLatestUnit(context));
  if (standing === 'active') throw new Refusal('alreadyJoined');

  const unitId = newId();
  const grant = await gateway.apply(applicantOf(context, unitId, input), toLatinDigits(input.code));
  const credentials = await passTrials(services, context, grant);

  commit(services, context, () => {
    retireUnit(context);
    db.insert(eInvoiceUnits)
      .values({
        id: unitId,
        companyId: company.id,
        lastHash: FIRST_HASH,
        certificateEndsAt: credentials.certificate.endsAt,
      })
      .run();
    db.insert(eInvoiceSecrets)
      .values({ unitId, sealed: vault.seal(credentials) })
      .run();
    db.update(companies).set({ eInvoicing: true }).where(eq(companies.id, company.id)).run();
    recordAudit(context, 'POST /e-invoicing/join', unitId, {});
  });
}

/** Gives the unit a new key and certificate. Its counter and chain go on. */
export async function renew(
  services: Services,
  context: Context,
  input: PortalCode,
): Promise<void> {
  const { gateway, vault } = requireParts(services);
  const unit = findLatestUnit(context);
  const current = unit && !unit.retired && credentialsOf(context, unit.id);
  if (!current) throw new Refusal('notJoined');

  const applicant = applicantOf(context, unit.id, input);
  const grant = await gateway.renew(current, applicant, toLatinDigits(input.code));
  const credentials = await passTrials(services, context, grant);

  commit(services, context, () => {
    context.db
      .update(eInvoiceSecrets)
      .set({ sealed: vault.seal(credentials) })
      .where(eq(eInvoiceSecrets.unitId, unit.id))
      .run();
    changeUnit(context, unit.id, {
      ...inGoodOrder,
      certificateEndsAt: credentials.certificate.endsAt,
      toldStanding: null,
    });
    recordAudit(context, 'POST /e-invoicing/renew', unit.id, {});
  });
}

function requireParts({ eInvoicing }: Services): EInvoicingParts {
  if (!eInvoicing) throw new Refusal('eInvoicingNotSetUp');
  return eInvoicing;
}

function applicantOf({ company }: Context, unitId: string, input: PortalCode): Applicant {
  requireFitSeller(company);
  const seller = companyAsTrader(company);
  if (!isVatGroup(seller.taxNo)) return { unitId, seller };

  const memberTin = tidyNumber(input.memberTin) ?? '';
  if (!/^\d{10}$/.test(memberTin)) throw new Refusal('invalidInput', { memberTin: 'notSaudiTin' });
  return { unitId, seller, memberTin };
}

async function passTrials(
  services: Services,
  { company, now }: Context,
  { credentials, trialId }: Grant,
): Promise<Credentials> {
  if (!trialId) return credentials;
  const { gateway } = requireParts(services);

  let previousHash = FIRST_HASH;
  for (const [index, document] of trialDocuments(companyAsTrader(company), now).entries()) {
    const link = { uuid: randomUUID(), counter: index + 1, previousHash };
    const stamped = stampXml(document, link, credentials, now);
    const verdict = await gateway.sendTrial(credentials, stamped);
    if (verdict.outcome === 'unavailable') throw new Refusal('gatewayUnavailable');
    if (verdict.outcome !== 'accepted') {
      services.log.warn({ companyId: company.id, verdict }, 'a trial e-invoice was refused');
      throw new Refusal('joiningRefused');
    }
    previousHash = stamped.hash;
  }
  return gateway.finishTrial(credentials, trialId);
}
