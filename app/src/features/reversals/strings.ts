import type { ChipLook } from '../../ui/Chip';

export const strings = {
  reason: 'سبب العكس',
  reversedOn: (day: string, reason: string) => `عُكس في ${day}: ${reason}`,
};

export const wordsOf = {
  voucher: {
    reverse: 'عكس السند',
    effect:
      'يُلغى أثر السند بتاريخ اليوم، ويعود ما سدّده مستحقًا، ويُبلَّغ المالك. لا يمكن التراجع عن العكس.',
  },
  moneyMove: {
    reverse: 'عكس الحركة',
    effect: 'يُلغى أثر الحركة بتاريخ اليوم. لا يمكن التراجع عن العكس.',
  },
  expense: {
    reverse: 'عكس المصروف',
    effect: 'يُلغى أثر المصروف بتاريخ اليوم، ويُبلَّغ المالك. لا يمكن التراجع عن العكس.',
  },
};

export const reversedChip: ChipLook = { label: 'معكوس', tone: 'danger' };
