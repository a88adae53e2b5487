import { buffer } from 'node:stream/consumers';
import { sum } from '@dormer/domain';
import { fontFor } from './fonts';

const INK = { text: '#212121', muted: '#616161', rule: '#dddddd' };
const MARGIN = 54;
const WIDTH = 504;
const ROW_GAP = 5;
const LOGO_BOX: [number, number] = [160, 48];

/** Text in a row. Sizes are in points, and `x` is from the left margin. */
export interface Cell {
  text: string;
  x?: number;
  width?: number;
  align?: 'right';
  size?: number;
  bold?: boolean;
  muted?: boolean;
  color?: string;
  link?: string;
}

export type Paper = Awaited<ReturnType<typeof openPaper>>;

/** A PDF on US Letter, written from top to bottom in rows that are not split between pages. */
export async function openPaper(title: string, author: string) {
  const { default: PDFDocument } = await import('pdfkit');
  const pdf = new PDFDocument({
    margin: MARGIN,
    font: fontFor(title),
    bufferPages: true,
    lang: 'en',
    info: { Title: title, Author: author },
  });

  const styled = ({ text, bold, size = 10, muted, color = muted ? INK.muted : INK.text }: Cell) =>
    pdf.font(fontFor(text, bold)).fontSize(size).fillColor(color);
  const layoutOf = ({ width = WIDTH, align, link }: Cell) => ({ width, align, link, lineGap: 2 });
  const heightOf = (cells: Cell[]) =>
    ROW_GAP +
    Math.max(...cells.map((cell) => styled(cell).heightOfString(cell.text, layoutOf(cell))));
  const fits = (rows: Cell[][]) => pdf.y + sum(rows.map(heightOf)) <= pdf.page.maxY();

  function row(cells: Cell[]) {
    const { page, y: top } = pdf;
    const bottom = top + heightOf(cells);
    for (const cell of cells) {
      styled(cell).text(cell.text, MARGIN + (cell.x ?? 0), top, layoutOf(cell));
    }
    // Text that is longer than a whole page has run on to the next.
    pdf.y = pdf.page === page ? bottom : pdf.y + ROW_GAP;
  }

  function ruledRow(cells: Cell[]) {
    row(cells);
    pdf
      .moveTo(MARGIN, pdf.y)
      .lineTo(MARGIN + WIDTH, pdf.y)
      .stroke(INK.rule);
    pdf.y += ROW_GAP + 2;
  }

  return {
    row,
    skip: (points: number) => void (pdf.y += points),

    logo(png: Buffer) {
      pdf.image(png, MARGIN, MARGIN, { fit: LOGO_BOX });
      pdf.y = MARGIN + LOGO_BOX[1] + 2 * ROW_GAP;
    },

    /** The heading is repeated on each page. */
    table(heading: Cell[], rows: Cell[][]) {
      ruledRow(heading);
      for (const cells of rows) {
        if (!fits([cells])) {
          pdf.addPage();
          ruledRow(heading);
        }
        ruledRow(cells);
      }
    },

    together(rows: Cell[][]) {
      if (!fits(rows)) pdf.addPage();
      rows.forEach(row);
    },

    /** Numbers the pages, and gives the file. */
    finish() {
      const { count } = pdf.bufferedPageRange();
      for (let index = 0; index < count; index++) {
        pdf.switchToPage(index);
        pdf.y = pdf.page.maxY() + MARGIN / 3;
        pdf.page.margins.bottom = 0;
        const text = `${title} · Page ${index + 1} of ${count}`;
        row([{ text, size: 8, muted: true, align: 'right' }]);
      }
      pdf.end();
      return buffer(pdf);
    },
  };
}
