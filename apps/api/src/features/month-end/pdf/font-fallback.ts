import { readFileSync } from 'node:fs';
import path from 'node:path';
import { remembered } from '@roundbook/domain';
import { create as createFont, type Font } from 'fontkit';
import { FONT_FILES, type TextStyle } from './print-theme';

/** Printed in place of a character that no font has. */
export const MISSING_GLYPH = '□';

const INVISIBLE_CHARACTERS = /[\p{Default_Ignorable_Code_Point}\p{Control}]/gu;
const graphemeSegmenter = new Intl.Segmenter();

type FontName = TextStyle['font'];

interface FontSubset {
  file: string;
  ranges: { first: number; last: number }[];
}

export interface TextRun {
  font: Font;
  text: string;
  isPlaceholder: boolean;
}

function readSubsets(indexFile: string): FontSubset[] {
  const directory = path.dirname(indexFile);
  const index: Record<string, string> = JSON.parse(readFileSync(indexFile, 'utf8'));
  return Object.entries(index).map(([key, unicodeRange]) => ({
    file: `${directory}/files/${path.basename(directory)}-${key.replace(/[[\]]/g, '')}-wght-normal.woff2`,
    ranges: [...unicodeRange.matchAll(/U\+(\w+)(?:-(\w+))?/g)].map(([, first, last = first]) => ({
      first: parseInt(first, 16),
      last: parseInt(last, 16),
    })),
  }));
}

/** In order of preference. Each family is split into subset files, whose Unicode ranges its index lists. */
const listFallbackSubsets = remembered(() =>
  [
    require.resolve('@fontsource-variable/noto-emoji/unicode.json'),
    require.resolve('@fontsource-variable/noto-sans-sc/unicode.json'),
    require.resolve('@fontsource-variable/noto-sans-tc/unicode.json'),
    require.resolve('@fontsource-variable/noto-sans-kr/unicode.json'),
  ].flatMap(readSubsets),
);

const openFont = remembered((file: string) => createFont(readFileSync(file)) as Font);
// One weight only: pdfkit treats two variations of a file as the same font.
const openRegularVariation = remembered((file: string) => openFont(file).getVariation({ wght: 400 }));

function hasGlyphs(font: Font, codePoints: number[]): boolean {
  return codePoints.every((codePoint) => font.hasGlyphForCodePoint(codePoint));
}

function findFallbackFont(codePoints: number[]): Font | undefined {
  return listFallbackSubsets()
    .filter(({ ranges }) => ranges.some(({ first, last }) => first <= codePoints[0] && codePoints[0] <= last))
    .map(({ file }) => openRegularVariation(file))
    .find((font) => hasGlyphs(font, codePoints));
}

const toTextRun = remembered((grapheme: string, fontName: FontName): TextRun => {
  const primaryFont = openFont(FONT_FILES[fontName]);
  const visibleText = grapheme.replace(INVISIBLE_CHARACTERS, '');
  const codePoints = [...visibleText].map((character) => character.codePointAt(0)!);
  if (hasGlyphs(primaryFont, codePoints))
    return { font: primaryFont, text: visibleText, isPlaceholder: false };
  const fallbackFont = findFallbackFont(codePoints);
  // The whole grapheme, since an emoji sequence needs its joiners.
  if (fallbackFont) return { font: fallbackFont, text: grapheme, isPlaceholder: false };
  return { font: primaryFont, text: MISSING_GLYPH, isPlaceholder: true };
});

function splitIntoRuns(paragraph: string, fontName: FontName): TextRun[] {
  const runs: TextRun[] = [];
  for (const { segment } of graphemeSegmenter.segment(paragraph.normalize())) {
    const run = toTextRun(segment, fontName);
    const previous = runs.at(-1);
    if (previous?.font === run.font && previous.isPlaceholder === run.isPlaceholder)
      previous.text += run.text;
    else runs.push({ ...run });
  }
  return runs;
}

/** Splits each paragraph into runs that use one font, because pdfkit has no font fallback. */
export function splitIntoParagraphs(text: string, fontName: FontName): TextRun[][] {
  const paragraphs = text.replaceAll('\t', ' ').split('\n');
  // pdfkit advances no line for an empty string.
  return paragraphs.map((paragraph) => splitIntoRuns(paragraph.trimEnd() || ' ', fontName));
}
