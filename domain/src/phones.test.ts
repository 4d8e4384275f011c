import { toInternational, whatsAppUrl } from './phones';

test.each(['0500000123', '٠٥٠ ٠٠٠ ٠١٢٣', '966500000123', '00966 50 000 0123', '+966-50-000-0123'])(
  '%s is the same Saudi number',
  (phone) => {
    expect(toInternational(phone, 'SAR')).toBe('+966500000123');
  },
);

test('a WhatsApp message stays text in its link', () => {
  expect(whatsAppUrl('0500000123', 'SAR', 'a&b')).toBe('https://wa.me/966500000123?text=a%26b');
});
