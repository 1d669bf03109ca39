import type { Moment } from '@/services/calendar/days';
import { currentMoment } from '@/services/device/clock';
import { prepareFeedback } from '@/services/device/feedback';
import { withLeftRoundsClosed } from '@/services/history/bookkeeping';
import { EMPTY_RECORDS, withoutProgress } from '@/services/records/records';
import type { Records, Settings } from '@/services/records/records';
import { createAutosave, type Autosave } from '@/services/storage/autosave';
import { NewerFormatError } from '@/services/storage/decode';
import { claimStorage } from '@/services/storage/ownership';
import { readRecords, type StoredRecords } from '@/services/storage/readRecords';
import { createRecordWriter, type RecordWriter } from '@/services/storage/recordWriter';
import type { TrickId } from '@/services/tasks/task';
import { withLessonSeen } from '@/services/tricks/trickProgress';
import type { Slice } from '../storeShape';

export interface RecordsSlice {
  storage: 'loading' | 'ready' | 'unreadable' | 'newer' | 'inOtherTab';
  records: Records;
  saveFailed: boolean;
  openStorage(options?: { takeOver: boolean }): Promise<void>;
  /** The one way to change records, so that every change is saved. */
  changeRecords(change: (records: Records, now: Moment) => Records): void;
  changeSettings(settings: Partial<Settings>): void;
  markLessonSeen(trickId: TrickId): void;
  resetProgress(): void;
  saveNow(): void;
}

export const recordsSlice: Slice<RecordsSlice> = (set, get) => {
  let writer: RecordWriter | undefined;
  let autosave: Autosave | undefined;

  function adopt(stored: StoredRecords) {
    const { write } = (writer = createRecordWriter(stored));
    autosave?.stop();
    autosave = createAutosave(
      () => write(get().records),
      (saveFailed) => saveFailed !== get().saveFailed && set({ saveFailed })
    );
    const today = currentMoment();
    set({
      storage: 'ready',
      today,
      records: withLeftRoundsClosed(stored.records, today),
      notice: stored.damaged.size ? { about: 'damage' } : null,
    });
    autosave.soon();
    get().connectStore();
    prepareFeedback(stored.records.Settings);
  }

  function yieldToOtherTab() {
    autosave?.stop();
    set({ storage: 'inOtherTab', round: null, saveFailed: false });
  }

  return {
    storage: 'loading',
    records: EMPTY_RECORDS,
    saveFailed: false,

    async openStorage(options) {
      try {
        await claimStorage({ force: options?.takeOver ?? false, onTaken: yieldToOtherTab });
        adopt(await readRecords());
      } catch (error) {
        set({ storage: error instanceof NewerFormatError ? 'newer' : 'unreadable' });
      }
    },

    changeRecords(change) {
      const records = change(get().records, currentMoment());
      if (records === get().records) return;
      set({ records });
      autosave?.soon();
    },

    changeSettings(change) {
      const Settings = { ...get().records.Settings, ...change };
      get().changeRecords((records) => ({ ...records, Settings }));
      prepareFeedback(Settings);
    },

    markLessonSeen: (trickId) => get().changeRecords((records) => withLessonSeen(records, trickId)),

    resetProgress() {
      writer?.forgetDamage();
      set({ round: null });
      get().changeRecords(withoutProgress);
    },

    saveNow: () => autosave?.now(),
  };
};
