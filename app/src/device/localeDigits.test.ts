import { digitsOfLocale } from './localeDigits';

test.each([
  ['ar-SA', '٫', 'arabic'],
  ['ar-MA', ',', 'latin'],
  ['ar-SA-u-nu-latn', '٫', 'latin'],
  ['ar-AE-u-nu-arab', '.', 'arabic'],
  ['en-SA', '٫', 'latin'],
])(
  'a phone in %s with the separator %s reads %s digits',
  (languageTag, decimalSeparator, digits) => {
    const languageCode = languageTag.slice(0, 2);

    expect(digitsOfLocale({ languageTag, languageCode, decimalSeparator })).toBe(digits);
  },
);
