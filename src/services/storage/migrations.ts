import type { Moment } from '@/services/calendar/days';
import { withFirstFocus } from '@/services/focus/focus';
import type { Records, RecordType } from '@/services/records/records';
import type { Fields } from './format';
import { filledLog } from './rebuild';

/** The step from one format to the next. A field that is optional, or a new setting, needs none. */
export interface Migration {
  /** Reshapes one stored row, or a single record, before it is checked. */
  rows?: Partial<Record<RecordType, (row: Fields) => Fields>>;
  /**
   * Works out what the new format adds from the checked records. It runs at every start until no
   * older key is left, so a second run must change nothing.
   */
  derive?(records: Records, now: Moment): Records;
}

/** The first leads from format 1 to format 2. Adding a step raises the version. */
export const MIGRATIONS: readonly Migration[] = [
  { derive: (records, now) => ({ ...records, WorkoutLog: filledLog(records, now) }) },
  { derive: withFirstFocus },
];

export const FORMAT_VERSION = MIGRATIONS.length + 1;
