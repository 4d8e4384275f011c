import type { TradeDocument } from './api/documents';
import { localTimeOf } from './days';

/** The tax authority reads amounts in riyals, and times on its own clock. */
export const saudi = { currency: 'SAR', timeZone: 'Asia/Riyadh' } as const;

export function saudiTimeOf(instant: string | Date): string {
  return localTimeOf(new Date(instant), saudi.timeZone);
}

/** Notes are numbered apart from invoices, so a prefix keeps each reference unique. */
export function referenceOf({ kind, number }: { kind: string; number: number | null }): string {
  if (kind === 'invoice') return String(number);
  return `${kind === 'creditNote' ? 'CN' : 'DN'}-${number}`;
}

/** As the XML standard names it: 300000000000003_20270310T120000_12.xml. */
export function xmlFileNameOf(
  document: Pick<TradeDocument, 'kind' | 'number' | 'at' | 'company'>,
): string {
  const time = saudiTimeOf(document.at).replace(/[-:]/g, '');
  return `${document.company.taxNo}_${time}_${referenceOf(document)}.xml`;
}
