import { buffer } from 'node:stream/consumers';
import { sumBy } from '@roundbook/domain';
import PDFDocument from 'pdfkit';
import { MISSING_GLYPH, splitIntoParagraphs } from './font-fallback';
import { selectFont, writeParagraph } from './paragraph';
import { printFormat, type Issuer, type PrintFormat } from './print-format';
import { FONT_FILES, INK, PAGE, STYLES, type TextStyle } from './print-theme';

const ISSUED = { en: 'Issued on {{moment}} by {{company}}', fr: 'Édité le {{moment}} par {{company}}' };
const PAGE_NUMBER = { en: 'Page {{page}} of {{pages}}', fr: 'Page {{page}} sur {{pages}}' };
const MISSING_GLYPH_NOTE = {
  en: '{{symbol}} replaces a character that this document cannot print.',
  fr: '{{symbol}} remplace un caractère que ce document ne peut pas imprimer.',
};
const ROOM_UNDER_HEADING = 60;

interface Box {
  x: number;
  y: number;
  width: number;
}

/** One document, written from top to bottom. */
export class Printer {
  readonly pdf: PDFKit.PDFDocument;
  readonly format: PrintFormat;
  /** Text in several fonts is measured by writing it here, because `heightOfString` takes a single font. */
  private readonly scratchPdf = new PDFDocument({ font: FONT_FILES.regular });
  private hasMissingGlyphs = false;

  constructor(private readonly issuer: Issuer) {
    const { margin, size, footer } = PAGE;
    this.format = printFormat(issuer);
    this.pdf = new PDFDocument({
      size,
      margins: { top: margin, left: margin, right: margin, bottom: margin + footer },
      font: FONT_FILES.regular,
      bufferPages: true,
      lang: issuer.language,
      info: { Author: issuer.company.name, Creator: 'Roundbook' },
    });
  }

  banner(title: string, subtitle: string): void {
    const padding = 20;
    const lines = [
      [this.issuer.company.name, STYLES.brand],
      [title, STYLES.title],
      [subtitle, STYLES.subtitle],
    ] as const;
    const height = lines.reduce((sum, [text, style]) => sum + this.heightOf(text, style) + 2, 2 * padding);
    this.pdf.info.Title = title;
    this.pdf.rect(0, 0, this.pdf.page.width, height).fill(INK.dark);
    this.pdf.y = padding;
    for (const [text, style] of lines) this.write(text, style, { y: this.pdf.y + 2 });
    this.pdf.y = height + 2 * PAGE.gap;
  }

  /** Text too long for the page flows onto the next. */
  write(
    text: string,
    style: TextStyle,
    { x = PAGE.margin, y = this.pdf.y, ...options }: Partial<Box> & PDFKit.Mixins.TextOptions = {},
  ): void {
    this.pdf.x = x;
    this.pdf.y = y;
    for (const runs of splitIntoParagraphs(text, style.font)) {
      this.hasMissingGlyphs ||= runs.some(({ isPlaceholder }) => isPlaceholder);
      writeParagraph(this.pdf, runs, style, { width: PAGE.contentWidth, ...options });
    }
  }

  heightOf(text: string, style: TextStyle, width: number = PAGE.contentWidth): number {
    return sumBy(splitIntoParagraphs(text, style.font), (runs) => {
      if (runs.length === 1)
        return this.pdf.heightOfString(runs[0].text, { width, ...selectFont(this.pdf, runs[0], style) });
      this.scratchPdf.y = 0;
      writeParagraph(this.scratchPdf, runs, style, { width, height: Infinity });
      return this.scratchPdf.y;
    });
  }

  /** Turns the page unless this much is left on it, and says whether it did. */
  makeRoom(height: number): boolean {
    const full = this.pdf.y + height > this.pdf.page.maxY();
    if (full) this.pdf.addPage();
    return full;
  }

  heading(text: string, roomBelow: number = ROOM_UNDER_HEADING): void {
    this.pdf.y += PAGE.gap;
    this.makeRoom(this.heightOf(text, STYLES.heading) + PAGE.gap + roomBelow);
    this.write(text, STYLES.heading);
    this.rule(this.pdf.y + 2);
    this.pdf.y += PAGE.gap;
  }

  rule(y: number, x: number = PAGE.margin): void {
    this.pdf
      .moveTo(x, y)
      .lineTo(PAGE.margin + PAGE.contentWidth, y)
      .lineWidth(0.6)
      .stroke(INK.line);
  }

  /** Equal columns, whose rows are never cut by a page. */
  grid<Item>(
    items: Item[],
    columns: number,
    heightOf: (item: Item, width: number) => number,
    draw: (item: Item, box: Box) => void,
  ): void {
    const width = (PAGE.contentWidth - PAGE.gap * (columns - 1)) / columns;
    for (let start = 0; start < items.length; start += columns) {
      const row = items.slice(start, start + columns);
      const height = Math.max(...row.map((item) => heightOf(item, width)));
      this.makeRoom(height);
      const { y } = this.pdf;
      row.forEach((item, column) => draw(item, { x: PAGE.margin + column * (width + PAGE.gap), y, width }));
      this.pdf.y = y + height + PAGE.gap;
    }
  }

  finish(): Promise<Buffer> {
    const { pdf, format, issuer } = this;
    const pages = pdf.bufferedPageRange().count;
    const issued = format.say(ISSUED, { moment: format.moment(issuer.now), company: issuer.company.name });
    for (let page = 1; page <= pages; page++) {
      pdf.switchToPage(page - 1);
      // With a height, text in the margin starts no new page.
      const line = { y: pdf.page.height - PAGE.margin, height: PAGE.footer, ellipsis: true };
      this.write(issued, STYLES.caption, { ...line, width: PAGE.contentWidth * 0.8 });
      this.write(format.say(PAGE_NUMBER, { page, pages }), STYLES.caption, { ...line, align: 'right' });
      if (this.hasMissingGlyphs) {
        const note = format.say(MISSING_GLYPH_NOTE, { symbol: MISSING_GLYPH });
        this.write(note, STYLES.caption, { ...line, y: pdf.y });
      }
    }
    pdf.end();
    return buffer(pdf);
  }
}
