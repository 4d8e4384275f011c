import type { Locale } from 'expo-localization';
import type { Digits } from './Device';

/** Neither platform says which digits it uses, so this goes by what the locale gives away. */
export function digitsOfLocale({ languageTag, languageCode, decimalSeparator }: Locale): Digits {
  const named = /-nu-(\w+)/.exec(languageTag)?.[1];
  if (named) return named.startsWith('arab') ? 'arabic' : 'latin';
  // On iOS the separator follows the app's language, which is Arabic on an English phone too.
  return languageCode === 'ar' && decimalSeparator === '٫' ? 'arabic' : 'latin';
}
