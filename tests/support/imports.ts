import { deflateRawSync } from 'node:zlib';
import { strToU8, Zip, zipSync } from 'fflate';
import writeXlsxFile from 'write-excel-file/universal';
import { download } from './download';

export const csv = (...lines) => Buffer.from(lines.join('\n'));

export const workbook = (...rows) => workbookOfSheets({ ورقة1: rows });

export async function workbookOfSheets(rowsByName) {
  const sheets = Object.entries(rowsByName).map(([sheet, data]) => ({ sheet, data }));
  const blob = await writeXlsxFile(sheets).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

/** A workbook from its cells' own XML, for what no writer of ours produces. */
export function workbookOfXml(...rows) {
  const toCell = (cell) =>
    cell.startsWith('<') ? cell : `<c t="inlineStr"><is><t>${cell}</t></is></c>`;
  const sheetData = rows.map((cells) => `<row>${cells.map(toCell).join('')}</row>`).join('');
  return Buffer.from(
    zipSync({
      'xl/workbook.xml': strToU8('<workbook><sheet name="ورقة1" r:id="first"/></workbook>'),
      'xl/_rels/workbook.xml.rels': strToU8('<Relationship Id="first" Target="sheet.xml"/>'),
      'xl/sheet.xml': strToU8(`<sheetData>${sheetData}</sheetData>`),
    }),
  );
}

/** A small archive that unpacks to `size` bytes, whatever size it declares. */
export function zipOfZeros(size, { declared = size } = {}) {
  const chunks = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  const part = { filename: 'xl/workbook.xml', size: declared, crc: 0, compression: 8 };
  archive.add(part);
  part.ondata(null, deflateRawSync(Buffer.alloc(size)), true);
  archive.end();
  return Buffer.concat(chunks);
}

function upload(shop, path, file, { headers = {}, ...query } = {}) {
  const search = new URLSearchParams({ branchId: shop.branchId, ...query });
  return shop.post(`${path}?${search}`, file, { 'Content-Type': 'text/csv', ...headers });
}

export const importFile = (shop, list, file, options?) =>
  upload(shop, `/imports/${list}`, file, options);

export const previewFile = (shop, list, file, options?) =>
  upload(shop, `/imports/${list}/preview`, file, options);

export const exportFile = (shop, list) =>
  download(shop, `/exports/${list}?branchId=${shop.branchId}`);

export const productsOf = async (shop) => (await shop.get('/products')).items;

export const partiesOf = async (shop) => (await shop.get('/parties')).items;
