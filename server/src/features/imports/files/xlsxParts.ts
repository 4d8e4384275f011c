const SCHEMAS = 'http://schemas.openxmlformats.org';
const LINK = `${SCHEMAS}/officeDocument/2006/relationships`;
const MEDIA = 'application/vnd.openxmlformats';

export const SPREADSHEET_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
export const COLUMN_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
export const SHEET_PATH = 'xl/worksheets/sheet1.xml';

/** Positions in `cellXfs` below. */
export const cellStyles = { number: 0, text: 1, header: 2 };

/** What a workbook of one sheet holds beside that sheet, by path. */
export function fixedParts(sheetName: string): Record<string, string> {
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
      <Default Extension="rels" ContentType="${MEDIA}-package.relationships+xml"/>
      <Default Extension="xml" ContentType="application/xml"/>
      ${contentType('xl/workbook.xml', 'sheet.main')}
      ${contentType(SHEET_PATH, 'worksheet')}
      ${contentType('xl/styles.xml', 'styles')}
    </Types>`,
    '_rels/.rels': `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
      <Relationship Id="rId1" Type="${LINK}/officeDocument" Target="xl/workbook.xml"/>
    </Relationships>`,
    'xl/_rels/workbook.xml.rels': `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">
      <Relationship Id="rId1" Type="${LINK}/worksheet" Target="worksheets/sheet1.xml"/>
      <Relationship Id="rId2" Type="${LINK}/styles" Target="styles.xml"/>
    </Relationships>`,
    'xl/workbook.xml': `<workbook xmlns="${SPREADSHEET_NAMESPACE}" xmlns:r="${LINK}">
      <bookViews><workbookView/></bookViews>
      <sheets><sheet name="${sheetName}" sheetId="1" r:id="rId1"/></sheets>
    </workbook>`,
    'xl/styles.xml': `<styleSheet xmlns="${SPREADSHEET_NAMESPACE}">
      <fonts count="2">
        <font><sz val="11"/><name val="Arial"/></font>
        <font><b/><sz val="11"/><name val="Arial"/></font>
      </fonts>
      <fills count="2">
        <fill><patternFill patternType="none"/></fill>
        <fill><patternFill patternType="gray125"/></fill>
      </fills>
      <borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
      <cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
      <cellXfs count="3">
        <xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
        <xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
        <xf numFmtId="0" fontId="1" fillId="0" borderId="0" xfId="0" applyFont="1"/>
      </cellXfs>
      <cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
    </styleSheet>`,
  };
}

function contentType(path: string, kind: string): string {
  return `<Override PartName="/${path}" ContentType="${MEDIA}-officedocument.spreadsheetml.${kind}+xml"/>`;
}
