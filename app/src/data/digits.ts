import type { Notice } from '@mizan/domain/api/notifications';
import { toArabicDigits } from '@mizan/domain/arabicText';
import type { Device, Digits } from '../device/Device';
import type { Preferences } from './atoms';

export function digitsOf({ digits }: Preferences, device: Pick<Device, 'digits'>): Digits {
  return digits === 'device' ? device.digits : digits;
}

export function noticeInDigits<Worded extends Notice>(notice: Worded, digits: Digits): Worded {
  if (digits === 'latin') return notice;
  return { ...notice, title: toArabicDigits(notice.title), body: toArabicDigits(notice.body) };
}
