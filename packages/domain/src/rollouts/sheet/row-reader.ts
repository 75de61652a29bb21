import { LIMITS } from '../../limits';
import {
  cellLine,
  cellParagraphs,
  isRoundedCode,
  shortened,
  withoutThousands,
  withoutZeroFraction,
} from '../cells/cell-text';
import type { ColumnMatch, ImportField } from './import-fields';
import type { ImportNote, ImportNoteCode } from './import-notes';

const QUOTED_LENGTH = 60;

/** Reads one row's cells by field, and notes what is wrong with them. A blank cell is undefined. */
export class RowReader {
  readonly notes: ImportNote[] = [];
  private readonly cells: string[];
  private readonly match: ColumnMatch;

  constructor(cells: string[], match: ColumnMatch) {
    this.cells = cells;
    this.match = match;
    if (cells.slice(match.length).some(cellLine)) this.notes.push({ code: 'extraCells' });
  }

  text(field: ImportField): string {
    const cell = this.cells[this.match.indexOf(field)];
    return cell ? cellLine(cell) : '';
  }

  note(code: ImportNoteCode, field: ImportField): undefined {
    this.notes.push({ code, field, value: shortened(this.text(field), QUOTED_LENGTH) });
  }

  limited(field: ImportField, text: string, limit: number): string | undefined {
    if (text.length <= limit) return text || undefined;
    this.notes.push({ code: 'tooLong', field, limit });
  }

  line(field: ImportField): string | undefined {
    return this.limited(field, this.text(field), LIMITS.nameLength);
  }

  paragraphs(field: ImportField): string | undefined {
    return this.limited(
      field,
      cellParagraphs(this.cells[this.match.indexOf(field)] ?? ''),
      LIMITS.noteLength,
    );
  }

  code(field: ImportField): string | undefined {
    const code = this.line(field);
    if (code && isRoundedCode(code)) return this.note('roundedReference', field);
    return code && withoutThousands(withoutZeroFraction(code));
  }

  parsed<Value>(
    field: ImportField,
    read: (cell: string) => Value | null,
    fault: ImportNoteCode,
  ): Value | undefined {
    const cell = this.limited(field, this.text(field), LIMITS.noteLength);
    return cell ? (read(cell) ?? this.note(fault, field)) : undefined;
  }
}
