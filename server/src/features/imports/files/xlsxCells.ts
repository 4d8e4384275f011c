import type { Cell } from './sheet';
import type { WalkPart } from './xlsxArchive';

/** Stands for a cell that Excel has made a date, as it does to a SKU typed as 3-12. */
export const DATE_CELL = '#DATE';

export interface StoredCell {
  type?: string;
  style?: string;
  text: string;
  hasFormula?: boolean;
}

/** Answers with what turns this workbook's stored cells into what their user sees. */
export function createCellReader(
  walk: WalkPart,
  paths: { strings: string; styles: string },
): (cell: StoredCell) => Cell {
  const strings = readSharedStrings(walk, paths.strings);
  const formats = readFormats(walk, paths.styles);

  return ({ type = 'n', style = '0', text, hasFormula }) => {
    if (text === '') return hasFormula && type === 'n' ? '#CALC!' : '';
    if (type === 's') return strings[Number(text)] ?? '#REF!';
    if (type === 'b') return text === '1' ? 'TRUE' : 'FALSE';
    if (type === 'd') return DATE_CELL;
    return type === 'n' ? asShown(text, formats[Number(style)] ?? '') : unescapeText(text);
  };
}

// 417 in the format 00000 is how many shops keep the SKU 00417.
function asShown(text: string, format: string): Cell {
  if (/^0{2,}$/.test(format) && /^\d+$/.test(text)) return text.padStart(format.length, '0');
  if (/[dmyh]/i.test(format)) return DATE_CELL;
  return Number.isFinite(Number(text)) ? Number(text) : text;
}

function readSharedStrings(walk: WalkPart, path: string): string[] {
  const strings: string[] = [];
  let runs: string[] = [];
  walk(path, {
    close(tag, text) {
      if (tag === 't') runs.push(text);
      // A pronunciation guide is no part of the text.
      if (tag === 'rPh') runs.pop();
      if (tag !== 'si') return;
      strings.push(unescapeText(runs.join('')));
      runs = [];
    },
  });
  return strings;
}

const BUILT_IN_DATE_FORMATS = ['14', '15', '16', '17', '18', '19', '20', '21', '22'];
const DECORATION = /"[^"]*"|\[[^\]]*\]|[\\_*].|[ -]/g;

/** Each style's number format, less its colours, currency and other fixed text. */
function readFormats(walk: WalkPart, path: string): string[] {
  const codes = new Map(BUILT_IN_DATE_FORMATS.map((id) => [id, 'dmy']));
  const formats: string[] = [];
  let areCellStyles = false;
  walk(path, {
    open(tag, { numFmtId = '', formatCode = '' }) {
      if (tag === 'numFmt') codes.set(numFmtId, formatCode.replace(DECORATION, ''));
      if (tag.endsWith('Xfs')) areCellStyles = tag === 'cellXfs';
      if (tag === 'xf' && areCellStyles) formats.push(codes.get(numFmtId) ?? '');
    },
  });
  return formats;
}

// Excel writes a character that XML forbids as, for example, _x000D_.
function unescapeText(text: string): string {
  // The parser's text is a slice, which would keep the XML around it in memory.
  const copy = Buffer.from(text).toString();
  return copy.replace(/_x([\dA-Fa-f]{4})_/g, (_match, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}
