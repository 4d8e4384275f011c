const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';
const PERSIAN_DIGITS = '۰۱۲۳۴۵۶۷۸۹';
const DIRECTION_MARKS = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g;
const DIACRITICS_AND_TATWEEL = /[\u064B-\u065F\u0670\u0640]/g;

/** Also drops the invisible direction marks that come along when a number is pasted. */
export function toLatinDigits(text: string): string {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(/[٠-٩]/g, (digit) => String(ARABIC_INDIC_DIGITS.indexOf(digit)))
    .replace(/[۰-۹]/g, (digit) => String(PERSIAN_DIGITS.indexOf(digit)));
}

export function toArabicDigits(text: string): string {
  return text
    .replace(/(\d),(?=\d)/g, '$1٬')
    .replace(/(\d)\.(?=\d)/g, '$1٫')
    .replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS.charAt(Number(digit)));
}

/** The form in which both stored text and a typed search are compared. */
export function toSearchText(...parts: (string | null | undefined)[]): string {
  return toLatinDigits(parts.join(' ').normalize('NFKC'))
    .toLowerCase()
    .replace(DIACRITICS_AND_TATWEEL, '')
    .replace(/[أإآٱ]/g, 'ا')
    .replace(/ؤ/g, 'و')
    .replace(/[ئى]/g, 'ي')
    .replace(/ة/g, 'ه')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A record matches a search when its search text holds every one of these. */
export function searchWords(search: string | undefined): string[] {
  return toSearchText(search)
    .split(' ')
    .filter((word) => word !== '');
}

export function isFoundBy(search: string | undefined, ...parts: string[]): boolean {
  const text = toSearchText(...parts);
  return searchWords(search).every((word) => text.includes(word));
}

/** The form in which SKUs are compared. */
export function toSkuKey(sku: string): string {
  return toLatinDigits(sku).trim().toUpperCase();
}
