import type { InferType } from 'yup';
import type { FieldProblems, RefusalCode } from '../refusals';
import { choice, exactly, flag, id, requiredId, text } from './fields';

export const connectionKinds = ['salla', 'woocommerce', 'custom'] as const;
export type ConnectionKind = (typeof connectionKinds)[number];

export const connectionInputSchema = exactly({
  id,
  kind: choice(connectionKinds).required('required'),
  branchId: requiredId,
  /** Whether the site's prices include VAT. By default they do. */
  pricesIncludeVat: flag,
  /** For a store that chooses the secret itself. Left out, the server makes one. */
  secret: text(200).min(16, 'secretTooShort').nullable(),
});
export type ConnectionInput = InferType<typeof connectionInputSchema>;

export const connectionChangesSchema = connectionInputSchema.omit(['id', 'kind']).partial();
export type ConnectionChanges = InferType<typeof connectionChangesSchema>;

export interface Delivery {
  at: string;
  /** Null when the delivery was accepted. */
  refusal: { code: RefusalCode; fields?: FieldProblems } | null;
}

export interface WebsiteConnection {
  id: string;
  kind: ConnectionKind;
  branchId: string;
  pricesIncludeVat: boolean;
  secret: string;
  lastDelivery: Delivery | null;
}
