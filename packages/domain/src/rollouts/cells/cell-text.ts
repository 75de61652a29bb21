const INVISIBLE = /[\u0000-\u0008\u000e-\u001f\u007f-\u009f\u00ad\u200b\ufeff]/g;
const NO_VALUE = /^(?:[-–—?./]+|n\/[acd]|null|nan|#[a-z/0]+[!?]|#n\/a)$/i;
const LIGATURES: Record<string, string> = { œ: 'oe', æ: 'ae', ß: 'ss' };
const PUNCTUATION = /[\s!-/:-@[-`{-~°«»\u2010-\u2027]+/g;

/** What a cell says, line breaks kept. A dash, "n/a" or a spreadsheet's error says nothing. */
export function cellParagraphs(cell: string): string {
  const text = cell
    .replace(INVISIBLE, '')
    .normalize()
    .replace(/\r\n?/g, '\n')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    // Exports, ours included, put an apostrophe before whatever could pass for a formula.
    .replace(/^'(?=[=+\-@])/, '');
  return NO_VALUE.test(text) ? '' : text;
}

export function cellLine(cell: string): string {
  return cellParagraphs(cell).replace(/\s+/g, ' ');
}

/** Cuts between characters, never through an emoji. */
export function shortened(text: string, length: number): string {
  return text.slice(0, length).replace(/[\ud800-\udbff]$/, '');
}

/** A code that has been through a spreadsheet as a number comes back as "87345496.0". */
export function withoutZeroFraction(code: string): string {
  return code.replace(/^(\d+|\d{1,3}(?:[ ,.]\d{3})+)[.,]00?$/, '$1');
}

/** Or as "44 000", "44,000" or "44.000", in a column formatted for amounts. */
export function withoutThousands(code: string): string {
  return /^[1-9]\d{0,2}(?:[ ,.]\d{3})+$/.test(code) ? code.replace(/\D/g, '') : code;
}

/** Excel saves a long number as "8.73E+07", and the other digits are gone. */
export function isRoundedCode(code: string): boolean {
  return /^\d(?:[.,]\d+)?E\+\d+$/i.test(code);
}

/** Lower case, without accents or full-width forms. */
export function plainLetters(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[œæß]/g, (ligature) => LIGATURES[ligature]);
}

/** Equal for two spellings that differ only in case, accents, spaces or punctuation. */
export function looseKey(text: string): string {
  return plainLetters(text).replace(PUNCTUATION, ' ').trim();
}

/** Punctuation counts in a reference: "1-23" is not "1.23". */
export function referenceKey(reference: string): string {
  return plainLetters(reference).trim();
}
