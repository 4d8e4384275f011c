import type { FontFiles, PageSize } from '../../device/Printer';
import { lightColors as colors } from '../../ui/tokens';

/** The fonts travel in the page, so it looks the same on any phone and needs no connection. */
export function stylesheet({ width, height, margin }: PageSize, fonts: FontFiles): string {
  return `
    ${fontFace(400, fonts.regular)}
    ${fontFace(600, fonts.bold)}
    @page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
    ${sheet}
    ${roll}`;
}

function fontFace(weight: number, base64: string): string {
  return `@font-face {
    font-family: Plex; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64});
  }`;
}

const sheet = `
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 9.5pt/1.7 Plex, sans-serif; color: ${colors.text}; overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none;
  }
  h1, h2, b, th { font-weight: 600; }
  h1 { font-size: 17pt; line-height: 1.5; color: ${colors.accent}; }
  h2 { font-size: 11.5pt; }
  .quiet { color: ${colors.muted}; }
  .small { font-size: 8pt; line-height: 1.5; }
  .figure { white-space: nowrap; }
  .unit { overflow-wrap: normal; }
  .fact bdi { white-space: pre-line; }
  .warning {
    padding: 5pt 10pt; border: 1pt solid; border-radius: 6pt;
    color: ${colors.danger}; font-weight: 600; text-align: center;
  }
  .qr { display: block; flex: none; width: 38mm; height: 38mm; }

  @page sheet {
    @bottom-center {
      content: counter(page) ' / ' counter(pages);
      font: 8pt Plex; direction: ltr; color: ${colors.muted};
    }
  }
  .sheet { page: sheet; }
  .sheet > * + * { margin-top: 12pt; }
  .columns { display: flex; gap: 12pt; break-inside: avoid; }
  .columns > div { flex: 1; min-width: 0; }
  header.columns { padding-bottom: 10pt; border-bottom: 1.5pt solid ${colors.accent}; }
  .box { padding: 8pt 12pt; border-radius: 6pt; background: ${colors.background}; }
  .signature { margin: 48pt 24pt 0; border-top: 0.5pt solid; text-align: center; }

  table { width: 100%; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt 5pt; text-align: start; vertical-align: top; }
  th { font-size: 8.5pt; white-space: nowrap; color: ${colors.accent}; background: ${colors.accentSoft}; }
  td { border-bottom: 0.5pt solid ${colors.divider}; }
  .two-rows .figure { font-size: 8.5pt; }
  .two-rows tbody tr:nth-child(odd) { break-after: avoid; }
  .two-rows tr:nth-child(odd) td { padding-bottom: 0; border: none; }

  .sum { display: flex; justify-content: space-between; gap: 8pt; padding: 1pt 8pt; }
  .grand { font-size: 12pt; font-weight: 600; }
  .sheet .grand {
    margin: 3pt 0; padding: 4pt 8pt; border-radius: 6pt;
    color: ${colors.accent}; background: ${colors.accentSoft};
  }`;

// A thermal printer has only black, and turns grey into dots.
const roll = `
  .roll { font-size: 8.5pt; line-height: 14pt; }
  .roll, .roll * { color: #000; }
  .roll h1 { font-size: 11.5pt; }
  .roll h2 { font-size: 10pt; }
  .roll header h2 { margin-top: 4pt; }
  .roll header { text-align: center; }
  .roll section { margin-top: 6pt; padding-top: 6pt; border-top: 0.75pt dashed; }
  .roll .line { break-inside: avoid; }
  .roll .sum { padding: 0; }
  .roll .grand { margin: 3pt 0; font-size: 10.5pt; }
  .roll .warning { margin-top: 6pt; }
  .roll .qr { width: 50mm; height: 50mm; margin: 6pt auto 0; }`;
