import type { Moment } from '@/services/calendar/days';
import { afterPaint } from '@/services/device/afterPaint';
import { currentMoment } from '@/services/device/clock';
import { prepareFeedback } from '@/services/device/feedback';
import { EMPTY_RECORDS, withoutProgress } from '@/services/records/records';
import type { Records, Settings } from '@/services/records/records';
import { createAutosave, type Autosave } from '@/services/storage/autosave';
import { NewerFormatError } from '@/services/storage/decode';
import { claimStorage } from '@/services/storage/ownership';
import { eraseRecords, readRecords } from '@/services/storage/readRecords';
import type { StoredRecords } from '@/services/storage/recordsFromTexts';
import { createRecordWriter, type RecordWriter } from '@/services/storage/recordWriter';
import type { TrickId } from '@/services/tasks/task';
import { withLessonSeen } from '@/services/tricks/trickProgress';
import type { Slice } from '../storeShape';

export interface RecordsSlice {
  storage: 'loading' | 'ready' | 'unreadable' | 'newer' | 'inOtherTab';
  records: Records;
  saveFailed: boolean;
  openStorage(options?: { takeOver: boolean }): Promise<void>;
  /** Deletes stored records that cannot be opened. If that fails too, `storage` stays as it is. */
  startAfresh(): Promise<void>;
  /** The one way to change records, so that every change is saved. */
  changeRecords(change: (records: Records, now: Moment) => Records): void;
  changeSettings(settings: Partial<Settings>): void;
  markLessonSeen(trickId: TrickId): void;
  /** False if it could not be stored; the progress is then still there. */
  resetProgress(): Promise<boolean>;
  saveNow(): void;
}

/** Long enough for an answer's digit and its verdict to be painted before a long history is written. */
const ANSWER_SAVE_DELAY_MS = 35;

const addsAnswer = (before: Records, { Attempt }: Records) => {
  const newest = Attempt.at(-1);
  return newest !== undefined && before.Attempt.lastIndexOf(newest) < 0;
};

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
    set({ storage: 'ready', today: currentMoment(), records: stored.records, notice: null });
    get().followDate();
    if (stored.damage) get().tell({ about: 'damage', ...stored.damage });
    autosave.after(0);
    afterPaint(() => void get().checkAccess());
    prepareFeedback(stored.records.Settings);
  }

  function yieldToOtherTab() {
    autosave?.stop();
    set({ storage: 'inOtherTab', round: null, saveFailed: false });
  }

  // What is in memory is never older than what is stored, so it is not read over.
  const isOpen = () => get().storage === 'ready';

  return {
    storage: 'loading',
    records: EMPTY_RECORDS,
    saveFailed: false,

    async openStorage(options) {
      if (isOpen()) return;
      try {
        await claimStorage({ force: options?.takeOver ?? false, onTaken: yieldToOtherTab });
        const stored = await readRecords();
        if (!isOpen()) adopt(stored);
      } catch (error) {
        set({ storage: error instanceof NewerFormatError ? 'newer' : 'unreadable' });
      }
    },

    startAfresh: () => eraseRecords().then(adopt, () => {}),

    changeRecords(change) {
      const before = get().records;
      const records = change(before, currentMoment());
      if (records === before) return;
      set({ records });
      autosave?.after(addsAnswer(before, records) ? ANSWER_SAVE_DELAY_MS : 0);
    },

    changeSettings(change) {
      const Settings = { ...get().records.Settings, ...change };
      get().changeRecords((records) => ({ ...records, Settings }));
      prepareFeedback(Settings);
    },

    markLessonSeen: (trickId) => get().changeRecords((records) => withLessonSeen(records, trickId)),

    // Storage goes first, so that the screens never show a reset that a restart would undo.
    async resetProgress() {
      const isReset = await autosave?.inTurn(async () => {
        if (!(await writer?.reset(withoutProgress(get().records)))) return false;
        set({ round: null });
        get().changeRecords(withoutProgress);
        return true;
      });
      return isReset ?? false;
    },

    saveNow: () => autosave?.now(),
  };
};
