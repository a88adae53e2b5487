import type { ImportChoices } from '@dormer/domain';
import escapeXml from 'escape-html';
import { zipSync } from 'fflate';
import type { Actor } from './actor';

export const openSpreadsheet = async (
  owner: Actor,
  content: string | Buffer,
  name = 'orders.csv',
) => owner.call('startImport', { fileKey: await owner.upload(name, Buffer.from(content)) });

export const importFile = async (
  owner: Actor,
  content: string | Buffer,
  choices: ImportChoices = {},
) =>
  owner.call('commitImport', { id: (await openSpreadsheet(owner, content)).importId, ...choices });

/** A header and `count` past orders, five to a client. */
export const orderHistory = (count: number) => [
  ['Client', 'Email', 'Phone', 'Property Address', 'Date', 'Service', 'Amount'],
  ...Array.from({ length: count }, (_, index) => {
    const client = Math.floor(index / 5);
    return [
      `Agent ${client}`,
      `agent${client}@example.com`,
      `555-01${client % 100}`,
      `${index + 1} Oak St`,
      `${(index % 12) + 1}/${(index % 27) + 1}/${2020 + (index % 5)} ${(index % 11) + 1}:30 PM`,
      'Photos',
      `$${150 + (index % 400)}.50`,
    ];
  }),
];

type Cell = string | number | Date | null;

const columnName = (index: number): string =>
  (index >= 26 ? columnName(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));

function cellXml(cell: Cell, at: string) {
  if (cell === null) return '';
  if (cell instanceof Date) return `<c r="${at}" s="1"><v>${+cell / 86_400_000 + 25_569}</v></c>`;
  if (typeof cell === 'number') return `<c r="${at}"><v>${cell}</v></c>`;
  if (cell.startsWith('#')) return `<c r="${at}" t="e"><v>${cell}</v></c>`;
  return `<c r="${at}" t="inlineStr"><is><t>${escapeXml(cell)}</t></is></c>`;
}

const rowXml = (cells: Cell[], index: number) =>
  `<row r="${index + 1}">${cells.map((cell, column) => cellXml(cell, columnName(column) + (index + 1))).join('')}</row>`;

/** An .xlsx file. A Date's UTC fields become the cell's date and time. */
export function workbookOf(sheets: Record<string, Cell[][]>) {
  const names = Object.keys(sheets);
  const each = (xml: (name: string, index: number) => string) => names.map(xml).join('');
  const relation = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${relation}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="s${n}"/>`)}</sheets></workbook>`,
    ],
    [
      'xl/_rels/workbook.xml.rels',
      `<Relationships>${each((_, n) => `<Relationship Id="s${n}" Type="${relation}/worksheet" Target="sheet${n}.xml"/>`)}</Relationships>`,
    ],
    [
      'xl/styles.xml',
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ],
    ...names.map((name, n) => [
      `xl/sheet${n}.xml`,
      `<worksheet><sheetData>${sheets[name].map(rowXml).join('')}</sheetData></worksheet>`,
    ]),
  ];
  return Buffer.from(
    zipSync(Object.fromEntries(parts.map(([path, xml]) => [path, Buffer.from(xml)])), { level: 1 }),
  );
}
