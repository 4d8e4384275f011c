import type { Standing } from './api/eInvoicing';

export type Warned = Exclude<Standing, 'notJoined' | 'active'>;

export function needsOwner(standing: Standing): standing is Warned {
  return standing !== 'notJoined' && standing !== 'active';
}

/** Said in a notification, and on the screen that it opens. */
export const standingWarnings: Record<Warned, { title: string; body: string }> = {
  expiring: {
    title: 'شهادة الفوترة الإلكترونية توشك أن تنتهي',
    body: 'جدّدها برمز من منصة فاتورة حتى لا يتوقف إرسال الفواتير.',
  },
  expired: {
    title: 'انتهت شهادة الفوترة الإلكترونية',
    body: 'البيع مستمر، والفواتير تنتظر حتى تجدّد الشهادة أو تعيد الربط.',
  },
  refused: {
    title: 'الهيئة لا تقبل شهادة المنشأة',
    body: 'ربما أُلغيت من منصة فاتورة. الفواتير تنتظر حتى تجدّدها أو تعيد الربط.',
  },
  mustRejoin: {
    title: 'أعد ربط المنشأة بمنصة فاتورة',
    body: 'يلزم ذلك بعد استعادة نسخة احتياطية، أو تغيير الرقم الضريبي أو مفتاح الخادم. البيع مستمر، والفواتير تنتظر.',
  },
};
