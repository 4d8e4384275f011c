import type { HrActionKind } from '@mizan/domain/api/hrActions';
import type { ChipLook } from '../../ui/Chip';

export const strings = {
  hrActions: 'الإنذارات والترقيات',
  hrAction: 'قرار إداري',
  add: 'إنذار أو ترقية',
  search: 'ابحث باسم الموظف',
  all: 'كل القرارات',
  empty: 'لا إنذارات ولا ترقيات',
  privacy: 'لا يطّلع على القرار إلا الموظف المعني ومن يشرف عليه.',
  person: 'الموظف',
  kind: 'نوع القرار',
  note: 'نص القرار',
  issue: 'إصدار القرار',
  issuedBy: 'أصدره',
};

export const kindNames: Record<HrActionKind, string> = { warning: 'إنذار', promotion: 'ترقية' };

export const kindChips: Record<HrActionKind, ChipLook> = {
  warning: { label: kindNames.warning, tone: 'danger' },
  promotion: { label: kindNames.promotion, tone: 'accent' },
};
