import type { TextRun } from './font-fallback';
import type { TextStyle } from './print-theme';

/** Inter's metrics as fractions of the font size, applied to fallback fonts too. `gap` is in points. */
const LINE = { ascent: 0.969, height: 1.21, gap: 2 };

/** Selects the run's font, and returns the text options that keep it on the line's baseline. */
export function selectFont(
  pdf: PDFKit.PDFDocument,
  { font }: TextRun,
  { size }: TextStyle,
): PDFKit.Mixins.TextOptions {
  // pdfkit accepts a fontkit font, which its type declarations omit.
  pdf.font(font as unknown as PDFKit.Mixins.PDFFontSource, size);
  return {
    baseline: -LINE.ascent * size,
    lineGap: LINE.height * size + LINE.gap - pdf.currentLineHeight(true),
  };
}

export function writeParagraph(
  pdf: PDFKit.PDFDocument,
  runs: TextRun[],
  style: TextStyle,
  options: PDFKit.Mixins.TextOptions,
): void {
  pdf.fillColor(style.color);
  for (const run of runs)
    pdf.text(run.text, { ...options, ...selectFont(pdf, run, style), continued: run !== runs.at(-1) });
}
