import type { Notice } from '@mizan/domain/api/notifications';
import { toArabicDigits } from '@mizan/domain/arabicText';
import { currencies } from '@mizan/domain/currencies';
import type { Device, Digits } from '../device/Device';
import type { Preferences } from './atoms';

const SYMBOLS = Object.values(currencies).map(({ symbol }) => symbol.replace(/[.$]/g, '\\$&'));
const MONTHS = 'يناير|فبراير|مارس|أبريل|مايو|يونيو|يوليو|أغسطس|سبتمبر|أكتوبر|نوفمبر|ديسمبر';

/** The figures that the server writes into a notice. Other digits are a name's, a SKU's or a note's. */
const figures = {
  amount: `[\\d,]+\\.\\d+ (${SYMBOLS.join('|')})`,
  day: `\\b\\d\\d? (${MONTHS})`,
  time: '\\d+:\\d\\d [صم]',
  documentNumber: '(الفاتورة|المشتريات|الدائن) رقم \\d+$',
  stockLeft: '(?<=^المتبقي في .+: )[\\d.]+',
  lateEInvoices: '^المهلة \\d+ ساعة من وقت البيع.*',
};
const FIGURE = new RegExp(Object.values(figures).join('|'), 'g');

export function digitsOf({ digits }: Preferences, device: Pick<Device, 'digits'>): Digits {
  return digits === 'device' ? device.digits : digits;
}

export function noticeInDigits<Worded extends Notice>(notice: Worded, digits: Digits): Worded {
  if (digits === 'latin') return notice;
  const convert = (text: string): string => text.replace(FIGURE, toArabicDigits);
  return { ...notice, title: convert(notice.title), body: convert(notice.body) };
}
