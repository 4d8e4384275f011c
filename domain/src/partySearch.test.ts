import { isFoundBy } from './arabicText';
import { partySearchText } from './partySearch';

test.each(['050 000 0123', '٠٥٠-٠٠٠-٠١٢٣', '+966 50 000 0123', '00966500000123'])(
  'a party saved with %s is found by 0500000123',
  (phone) => {
    expect(isFoundBy('0500000123', partySearchText({ name: 'مقهى الأصيل', phone }))).toBe(true);
  },
);
