import { isFoundBy, toArabicDigits } from './arabicText';

test.each([
  ['hamza forms', 'احمد', 'أحمد'],
  ['ة and ه', 'قهوه', 'قهوة'],
  ['ى and ي', 'مقهي', 'مقهى'],
  ['diacritics', 'سكر', 'سُكَّر'],
  ['tatweel', 'تمر', 'تمـــر'],
  ['letter case', 'tea', 'TEA-250'],
  ['the kind of digits', '٢٥٠', 'TEA-250'],
  ['word order', 'اخضر شاي', 'شاي أخضر'],
])('search ignores %s', (_difference, search, text) => {
  expect(isFoundBy(search, text)).toBe(true);
});

test('search needs every word', () => {
  expect(isFoundBy('شاي احمر', 'شاي أخضر')).toBe(false);
});

test('Arabic-Indic digits bring their own separators', () => {
  expect(toArabicDigits('1,250.50 ر.س')).toBe('١٬٢٥٠٫٥٠ ر.س');
});
