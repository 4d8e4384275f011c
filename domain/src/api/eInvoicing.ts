import type { InferType } from 'yup';
import type { Day } from '../days';
import type { DocumentKind } from '../documentStatus';
import { limits } from '../limits';
import type { FieldProblems } from '../refusals';
import { addressSchema } from './address';
import { codeEntrySchema } from './auth';
import { choice, day, exactly, name, requiredText, text } from './fields';
import { listQuerySchema } from './paging';

export const eInvoiceStates = ['waiting', 'accepted', 'warned', 'rejected'] as const;
export type EInvoiceState = (typeof eInvoiceStates)[number];

/** The one-time code from the tax authority's portal. */
export const portalCodeSchema = codeEntrySchema.pick(['code']).shape({
  /** A member of a VAT group also gives its own ten-digit tax number. */
  memberTin: text(limits.codeLength),
});
export type PortalCode = InferType<typeof portalCodeSchema>;

export function isVatGroup(vatNumber: string | null): boolean {
  return vatNumber?.charAt(10) === '1';
}

/** A side that is left out stays as it is. The seller's VAT number is always the company's. */
export const correctionSchema = exactly({
  seller: exactly({
    name,
    registrationNumber: requiredText(limits.codeLength),
    address: addressSchema,
  })
    .optional()
    .default(undefined),
  buyer: exactly({ name, taxNo: text(limits.codeLength).nullable(), address: addressSchema })
    .optional()
    .default(undefined),
});
export type Correction = InferType<typeof correctionSchema>;

export const eInvoiceQuerySchema = listQuerySchema.shape({ state: choice(eInvoiceStates) });
export type EInvoiceQuery = InferType<typeof eInvoiceQuerySchema>;

export const xmlExportSchema = exactly({
  from: day.required('required'),
  to: day.required('required'),
});

/** An error or warning, in the tax authority's words. */
export interface GatewayMessage {
  code: string;
  message: string;
}

/** Where an invoice or credit note stands with the tax authority. */
export interface EInvoice {
  state: EInvoiceState;
  needsClearance: boolean;
  messages: GatewayMessage[];
  /** The full QR. It is null until the document, and so its XML, may be handed to the buyer. */
  qr: string | null;
}

export interface EInvoiceSummary extends Pick<EInvoice, 'state' | 'needsClearance'> {
  /** The invoice's or credit note's id. */
  id: string;
  kind: DocumentKind;
  number: number | null;
  date: Day;
  total: number;
  partyName: string | null;
}

export type Standing = 'notJoined' | 'active' | 'expiring' | 'expired' | 'refused' | 'mustRejoin';

export interface EInvoicingStatus {
  isServerSetUp: boolean;
  standing: Standing;
  /** What the company's own details still lack. */
  missing: FieldProblems;
  certificateEndsAt: string | null;
  /** Each stops at `limits.eInvoiceCount`. */
  counts: Record<Exclude<EInvoiceState, 'accepted'>, number>;
}
