import type { Notice } from '@mizan/domain/api/notifications';
import { preferencesAtom } from './atoms';
import { digitsOf, noticeInDigits } from './digits';
import type { Phone } from './phone';

/** The system draws above the app lock and outside it, so with the lock on it is given no text. */
export function toSystemNotice<Kind extends Notice>({ store, device }: Phone, notice: Kind): Kind {
  const preferences = store.get(preferencesAtom);
  if (!preferences.lockEnabled) return noticeInDigits(notice, digitsOf(preferences, device));

  const title = notice.type === 'eventIsNear' ? 'تذكير بموعد' : 'إشعار جديد';
  return { ...notice, title, body: 'افتح ميزان لقراءته.' };
}
