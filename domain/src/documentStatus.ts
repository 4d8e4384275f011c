export type DocumentKind = 'invoice' | 'creditNote' | 'bill' | 'supplierReturn';

export const documentStatuses = [
  'draft',
  'issued',
  'received',
  'partPaid',
  'paid',
  'void',
] as const;
export type DocumentStatus = (typeof documentStatuses)[number];

export function statusFromPaid(kind: DocumentKind, total: number, paid: number): DocumentStatus {
  if (paid >= total) return 'paid';
  if (paid > 0) return 'partPaid';
  return kind === 'bill' ? 'received' : 'issued';
}
