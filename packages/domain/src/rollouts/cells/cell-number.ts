import { normaliseTypedNumber } from '../../typed-number';

const NEGATIVE = /^\((.+)\)$|^(.+)[-−]$/;
const EXPONENT = /^(.+?)(e[+-]?\d{1,3})?$/i;

/** A typed number, or one in a spreadsheet's own formats: "4.72E+01", "(1.55)" and "1.55-". */
export function readCellNumber(cell: string): number | null {
  const signed = cell.normalize('NFKC').replace(NEGATIVE, '-$1$2');
  const [, digits = '', exponent = ''] = EXPONENT.exec(signed) ?? [];
  const mantissa = normaliseTypedNumber(digits);
  const value = mantissa === null ? NaN : Number(mantissa + exponent);
  return Number.isFinite(value) ? value : null;
}
