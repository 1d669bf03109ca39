import { dayOf } from '@/services/calendar/days';
import { currentMoment } from '@/services/device/clock';
import { withLeftRoundsClosed } from '@/services/history/bookkeeping';
import { isLive } from '@/services/round/roundMachine';
import type { LifecycleSlice, Slice } from '../storeShape';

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
