import { dayOf, type Moment } from '@/services/calendar/days';
import { currentMoment } from '@/services/device/clock';
import { withLeftRoundsClosed } from '@/services/history/bookkeeping';
import { isLive } from '@/services/round/roundMachine';
import type { Slice } from '../storeShape';

/** Something that happened without the learner, and is told once. */
export type Notice = { about: 'sprintLapsed' | 'workoutClosed' | 'damage' };

export interface LifecycleSlice {
  /** Replaced only when the date or the time zone changes. */
  today: Moment;
  notice: Notice | null;
  followDate(): void;
  appLeft(): void;
  appReturned(): void;
  dismissNotice(): void;
}

export const lifecycleSlice: Slice<LifecycleSlice> = (set, get) => ({
  today: currentMoment(),
  notice: null,

  followDate() {
    const { today, round, changeRecords } = get();
    const now = currentMoment();
    if (dayOf(now) === dayOf(today) && now.utcOffsetMinutes === today.utcOffsetMinutes) return;
    set({ today: now });
    if (!isLive(round)) changeRecords(withLeftRoundsClosed);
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

  dismissNotice: () => set({ notice: null }),
});
