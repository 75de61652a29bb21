import type { LocalDate, TimeOfDay } from '../../company-time';
import { LIMITS } from '../../limits';
import { readCellDate, type DateOrder } from '../cells/cell-date';
import { readCellDuration, readCellSlot, readCellTime } from '../cells/cell-time';
import type { LocalWindow } from '../local-window';
import type { RowReader } from './row-reader';

/** What a row says of its intervention. */
export interface WorkCells {
  reference?: string;
  service?: string;
  window: Partial<LocalWindow>;
  durationMin?: number;
  instructions?: string;
}

interface Calendar {
  timeZone: string;
  /** Null until someone says whether the day or the month comes first. */
  dateOrder: DateOrder | null;
}

function readDate(
  reader: RowReader,
  field: 'date' | 'endDate',
  { timeZone, dateOrder }: Calendar,
): { date: LocalDate; time?: TimeOfDay } | undefined {
  const cell = reader.parsed(field, (text) => readCellDate(text, timeZone), 'unreadableDate');
  if (!cell) return undefined;
  if (!dateOrder && cell.dayFirst !== cell.monthFirst) return reader.note('ambiguousDate', field);
  const date = cell[dateOrder ?? 'dayFirst'];
  return date ? { date, time: cell.time } : reader.note('unreadableDate', field);
}

function readDuration(reader: RowReader, field: 'durationMin' | 'durationHours'): number | undefined {
  const read = (cell: string): number | null => {
    const minutes = readCellDuration(cell, field === 'durationMin' ? 'minutes' : 'hours');
    return minutes !== null && minutes >= 1 && minutes <= LIMITS.durationMin ? minutes : null;
  };
  return reader.parsed(field, read, 'unreadableDuration');
}

export function readWorkCells(reader: RowReader, calendar: Calendar): WorkCells {
  const opens = readDate(reader, 'date', calendar);
  const closes = readDate(reader, 'endDate', calendar);
  const slot = reader.parsed('startTime', readCellSlot, 'unreadableTime');
  return {
    reference: reader.code('reference'),
    service: reader.line('service'),
    window: {
      from: opens?.date,
      startTime: slot?.start ?? opens?.time,
      to: closes?.date,
      endTime: reader.parsed('endTime', readCellTime, 'unreadableTime') ?? closes?.time ?? slot?.end,
    },
    durationMin: readDuration(reader, 'durationMin') ?? readDuration(reader, 'durationHours'),
    instructions: reader.paragraphs('instructions'),
  };
}
