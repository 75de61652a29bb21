import { localDate, version } from '../primitives';

/** What a save of a record with rates adds to its form. */
export const rateChange = {
  version,
  /** Backdates the rates to the start of this day and re-prices open months. Null means from now on. */
  effectiveFrom: localDate.nullable().default(null),
};
