import { dayOf, type Moment } from '@/services/calendar/days';
import { currentMoment } from '@/services/device/clock';
import { withLeftRoundsClosed } from '@/services/history/bookkeeping';
import type { Records } from '@/services/records/records';
import { isLive } from '@/services/round/roundMachine';
import type { Damage } from '@/services/storage/rebuild';
import { unfinishedWorkout, workoutOutlook } from '@/services/streak/workoutDay';
import type { Slice } from '../storeShape';

/** Something that happened without the learner, and is told once. */
export type Notice = (
  { about: 'sprintLapsed' | 'workoutClosed' } | ({ about: 'damage' } & Damage)
) & {
  /** The notice that waits behind this one. */
  next?: Notice | null;
};

export interface LifecycleSlice {
  /** Replaced only when the date or the time zone changes, or the grace after midnight ends. */
  today: Moment;
  notice: Notice | null;
  followDate(): void;
  appLeft(): void;
  appReturned(): void;
  tell(notice: Notice): void;
  dismissNotice(): void;
}

/** All that the screens make of the time. */
const meaningOf = (moment: Moment, records: Records) =>
  JSON.stringify([dayOf(moment), moment.utcOffsetMinutes, workoutOutlook(records, moment)]);

export const lifecycleSlice: Slice<LifecycleSlice> = (set, get) => ({
  today: currentMoment(),
  notice: null,

  followDate() {
    const { today, records, round, storage, changeRecords, tell } = get();
    const now = currentMoment();
    if (meaningOf(now, records) !== meaningOf(today, records)) set({ today: now });
    if (storage !== 'ready' || isLive(round)) return;
    changeRecords(withLeftRoundsClosed);
    const wasClosed = !unfinishedWorkout(get().records);
    if (wasClosed && unfinishedWorkout(records)?.totalCount) tell({ about: 'workoutClosed' });
  },

  appLeft() {
    get().suspendRound();
    // Timers may never run again.
    get().saveNow();
  },

  appReturned() {
    get().resumeRound();
    get().followDate();
    void get().checkAccess();
  },

  tell: (notice) => set({ notice: { ...notice, next: get().notice } }),
  dismissNotice: () => set({ notice: get().notice?.next ?? null }),
});
