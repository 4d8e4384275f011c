import type { TaxCategory } from './totals';

export interface ExemptionReason {
  code: string;
  taxCategory: TaxCategory;
  text: string;
}

/**
 * The Saudi tax authority's reasons for charging no VAT. Education and healthcare for citizens are
 * left out, since they need the buyer's national id.
 */
export const exemptionReasons: ExemptionReason[] = [
  { code: 'VATEX-SA-35', taxCategory: 'zeroRated', text: 'الأدوية والمعدات الطبية' },
  { code: 'VATEX-SA-36', taxCategory: 'zeroRated', text: 'المعادن المؤهلة' },
  { code: 'VATEX-SA-32', taxCategory: 'zeroRated', text: 'صادرات السلع من المملكة' },
  { code: 'VATEX-SA-33', taxCategory: 'zeroRated', text: 'صادرات الخدمات من المملكة' },
  { code: 'VATEX-SA-34-1', taxCategory: 'zeroRated', text: 'النقل الدولي للسلع' },
  { code: 'VATEX-SA-34-2', taxCategory: 'zeroRated', text: 'النقل الدولي للركاب' },
  {
    code: 'VATEX-SA-34-3',
    taxCategory: 'zeroRated',
    text: 'الخدمات المرتبطة بالنقل الدولي للركاب',
  },
  { code: 'VATEX-SA-34-4', taxCategory: 'zeroRated', text: 'توريد وسائل النقل المؤهلة' },
  {
    code: 'VATEX-SA-34-5',
    taxCategory: 'zeroRated',
    text: 'الخدمات ذات الصلة بنقل السلع أو الركاب',
  },
  { code: 'VATEX-SA-MLTRY', taxCategory: 'zeroRated', text: 'توريد السلع العسكرية المؤهلة' },
  { code: 'VATEX-SA-29', taxCategory: 'exempt', text: 'الخدمات المالية' },
  { code: 'VATEX-SA-29-7', taxCategory: 'exempt', text: 'عقد تأمين على الحياة' },
  { code: 'VATEX-SA-30', taxCategory: 'exempt', text: 'التوريدات العقارية المعفاة من الضريبة' },
];

/** A reason left over from another category counts as none. */
export function exemptionOf(item: {
  taxCategory: TaxCategory;
  exemptionReason: string | null;
}): ExemptionReason | undefined {
  return exemptionReasons.find(
    ({ code, taxCategory }) => code === item.exemptionReason && taxCategory === item.taxCategory,
  );
}
