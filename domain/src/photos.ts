import { limits } from './limits';
import { Refusal } from './refusals';

export const PDF = 'application/pdf';

// How each kind of file starts. SVG is left out, since it can carry a script.
const signatures = {
  'image/jpeg': /^\xFF\xD8\xFF/,
  'image/png': /^\x89PNG\r\n/,
  'image/gif': /^GIF8[79]a/,
  'image/webp': /^RIFF[^]{4}WEBP/,
  'image/heic': /^[^]{4}ftyp(heic|heix|mif1)/,
  'image/avif': /^[^]{4}ftypavif/,
  [PDF]: /^%PDF-/,
};
const SIGNATURE_LENGTH = 12;

/** The media type of a receipt's photo, judged by its content and never by its name. */
export function requirePhotoType(bytes: Uint8Array): string {
  const start = String.fromCharCode(...bytes.subarray(0, SIGNATURE_LENGTH));
  const found = Object.entries(signatures).find(([, signature]) => signature.test(start));
  if (!found) throw new Refusal('notAPhoto');
  return found[0];
}

export function requirePhotoSize(size: number): void {
  if (size > limits.photoBytes) throw new Refusal('photoTooLarge');
}

export function extensionOf(photoType: string): string {
  return photoType.slice(photoType.indexOf('/') + 1);
}
