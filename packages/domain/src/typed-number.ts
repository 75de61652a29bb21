const TYPED_NUMBER = /^([+-]?)(\d{1,3}(?:\s\d{3})+|\d*)(?:[.,](\d*))?$/;

/**
 * A number as people type it ("45,50", "1 200.5", ",5"), rewritten with a point and no spaces.
 * Null when the text is no number, or mixes separators so that it could be read two ways.
 */
export function normaliseTypedNumber(text: string): string | null {
  const [, sign, whole, fraction] = TYPED_NUMBER.exec(text.trim().replace('−', '-')) ?? [];
  if (!whole && !fraction) return null;
  return `${sign === '-' ? '-' : ''}${whole.replace(/\s/g, '') || '0'}${fraction ? `.${fraction}` : ''}`;
}
