// The XML is written in its canonical form (C14N) from the start: nothing between elements, no
// self-closing tags, and only the escapes that the form allows. So a sale hashes the text as it
// stands, and builds, parses and canonicalises no tree.

const escapes: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

/** XML cannot hold most control characters, and parsers rewrite line ends. */
export function plainText(text: string): string {
  return text.replace(/[\p{Cc}\p{Cs}\u2028\u2029\uFFFE\uFFFF]/gu, ' ');
}

/** An element that holds text. `attribute` is always our own, never a user's. */
export function field(name: string, text: string | number, attribute?: string): string {
  const escaped = plainText(String(text)).replace(/[&<>]/g, (sign) => escapes[sign] ?? sign);
  return `<${name}${attribute ? ` ${attribute}` : ''}>${escaped}</${name}>`;
}

/** An element that holds others, less the ones that do not apply. */
export function group(name: string, ...children: (string | false | null | undefined)[]): string {
  return `<${name}>${children.filter(Boolean).join('')}</${name}>`;
}
