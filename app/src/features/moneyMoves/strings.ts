import type { MoneyMoveKind } from '@mizan/domain/api/moneyMoves';
import type { ChipLook } from '../../ui/Chip';

export const strings = {
  moneyMoves: 'الصندوق والبنك',
  move: 'حركة أموال',
  newMove: 'حركة أموال جديدة',
  moves: 'حركات الأموال',
  balancesNow: 'الأرصدة الآن',
  kind: 'نوع الحركة',
  from: 'من',
  to: 'إلى',
  cardTakings: 'المبلغ قبل الرسوم',
  fee: 'رسوم البنك',
  reachedBank: 'الواصل إلى البنك',
  balanceOf: (account: string, amount: string) => `رصيد ${account} في الفرع: ${amount}`,
  empty: 'لا حركات بعد',
  emptyHint: 'ابدأ برصيد الصندوق والبنك، ثم سجّل الإيداعات وتسويات البطاقات.',
};

export const reversedChip: ChipLook = { label: 'معكوسة', tone: 'danger' };

export const moveHints: Record<MoneyMoveKind, string> = {
  deposit: 'نقد من الصندوق أودعته في حساب المنشأة.',
  withdrawal: 'نقد سحبته من حساب المنشأة إلى الصندوق.',
  cardSettlement: 'مبيعات البطاقات حين تصل إلى البنك. تُحسب رسومها مصروفًا.',
  vatPayment: 'ما دفعته من ضريبة القيمة المضافة المستحقة.',
  vatRefund: 'ما ردّته إليك جهة الضرائب من ضريبة القيمة المضافة.',
  capital: 'مال أضافه المالك إلى المنشأة. لا يُحسب ربحًا.',
  drawings: 'مال أخذه المالك لنفسه. لا يُحسب مصروفًا.',
  opening: 'ما كان في الصندوق أو البنك قبل استخدام ميزان.',
  openingVat: 'ما كان عليك من ضريبة قبل استخدام ميزان ولم تسدده. سجّله هنا، ثم سجّل سداده.',
};
