import { strToU8, zipSync } from 'fflate';

/** A `serial` is a number formatted as a date, which is how Excel holds dates and times. */
type WorkbookCell = string | number | { serial: number };

export function csvOf(...lines: string[]): Buffer {
  return Buffer.from(lines.join('\r\n'));
}

function cellXml(cell: WorkbookCell, address: string): string {
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'object') return `<c r="${address}" s="1"><v>${cell.serial}</v></c>`;
  const text = cell.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<c r="${address}" t="inlineStr"><is><t>${text}</t></is></c>`;
}

function rowXml(cells: WorkbookCell[], index: number): string {
  const xml = cells.map((cell, column) => cellXml(cell, `${String.fromCharCode(65 + column)}${index + 1}`));
  return `<row r="${index + 1}">${xml.join('')}</row>`;
}

/** An xlsx with these tabs, each given as rows of up to 26 cells or as the XML of its rows. */
export function workbookOf(tabs: Record<string, WorkbookCell[][] | string>): Buffer {
  const names = Object.keys(tabs);
  const relationships = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${relationships}"><sheets>
      ${names.map((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="tab${n}"/>`).join('')}
      </sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      <Relationship Id="styles" Type="${relationships}/styles" Target="styles.xml"/>
      ${names.map((_, n) => `<Relationship Id="tab${n}" Type="${relationships}/worksheet" Target="tab${n}.xml"/>`).join('')}
      </Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      Object.values(tabs).map((rows, n) => [
        `xl/tab${n}.xml`,
        `<worksheet><sheetData>${typeof rows === 'string' ? rows : rows.map(rowXml).join('')}</sheetData></worksheet>`,
      ]),
    ),
  };
  const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}
