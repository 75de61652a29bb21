import { sumBy } from '@roundbook/domain';
import { PAGE, STYLES, type TextStyle } from './print-theme';
import type { Printer } from './printer';

const PADDING = 4;

export interface PrintColumn<Row> {
  title: string;
  share: number;
  text(row: Row): string;
}

/** Unlike pdfkit's own tables, this one repeats its titles on every page. */
export function printTable<Row>(printer: Printer, columns: PrintColumn<Row>[], rows: Row[]): void {
  const unit = PAGE.contentWidth / sumBy(columns, ({ share }) => share);
  const boxes = columns.map(({ share }, index) => ({
    x: PAGE.margin + unit * sumBy(columns.slice(0, index), (before) => before.share),
    width: unit * share - 2 * PADDING,
  }));
  const heightOf = (cells: string[], style: TextStyle): number =>
    Math.max(...cells.map((text, index) => printer.heightOf(text, style, boxes[index].width))) + 2 * PADDING;

  function printRow(cells: string[], style: TextStyle): void {
    const { y } = printer.pdf;
    cells.forEach((text, index) => printer.write(text, style, { ...boxes[index], y }));
    printer.pdf.y = y + heightOf(cells, style);
    printer.rule(printer.pdf.y - PADDING - 1);
  }

  rows.forEach((row, index) => {
    const cells = columns.map(({ text }) => text(row));
    const turned = printer.makeRoom(heightOf(cells, STYLES.cell) + (index === 0 ? 2 * PAGE.gap : 0));
    if (turned || index === 0)
      printRow(
        columns.map(({ title }) => title),
        STYLES.label,
      );
    printRow(cells, STYLES.cell);
  });
}
