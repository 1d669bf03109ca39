import type { Day } from '@/services/calendar/days';
import type { SkillId } from '@/services/skills/skillIds';
import type { Level, Operation, Task, TrickId } from '@/services/tasks/task';

export const SESSION_KINDS = ['daily', 'practice', 'sprint', 'trick', 'review'] as const;
export const SESSION_VARIANTS = ['stepByStep', 'nextLevel', 'catchUp', 'passedLevel'] as const;
export const STEP_KINDS = [
  'daily',
  'skill',
  'nextLevel',
  'catchUp',
  'passedLevel',
  'trick',
  'sprint',
] as const;
export const FOCUS_DAYS = 3;
export const FOCUS_REASONS = ['misses', 'time'] as const;
export const SESSION_STATUSES = ['active', 'finished', 'abandoned'] as const;
export const PRACTICE_MODES = ['practice', 'sprint'] as const;
export const ACCESS_STATUSES = ['none', 'trial', 'active', 'expired'] as const;

export type AccessStatus = (typeof ACCESS_STATUSES)[number];
export type OperationChoice = Operation | 'mix';

export interface OperationLevel {
  op: Operation;
  level: Level;
  updatedAt: string;
}

export interface Session {
  id: string;
  kind: (typeof SESSION_KINDS)[number];
  /** Tells apart the rounds that are stored as practice or review. */
  variant?: (typeof SESSION_VARIANTS)[number] | null;
  op: OperationChoice;
  level?: Level | null;
  trickId?: TrickId | null;
  /** The skill that a practice round trains, or the focus that a workout aims at. */
  skill?: SkillId | null;
  /** The miss or slow answer whose method a step-by-step round teaches. */
  attemptId?: string | null;
  startedAt: string;
  endedAt?: string | null;
  status: (typeof SESSION_STATUSES)[number];
  rightCount: number;
  totalCount: number;
  /** The local date it began on; for a finished workout, the date it counted for. */
  day?: Day;
  /** A workout's time zone: where it began, and once finished, where it ended. */
  utcOffsetMinutes?: number;
  /** An unfinished workout's tasks, packed as `planning/workoutPlan.ts` describes. */
  plan?: string;
}

export interface Attempt extends Task {
  id: string;
  sessionId: string;
  typed?: number | null;
  correct: boolean;
  skipped: boolean;
  ms: number;
  createdAt: string;
  /** The local date it was given on, which a later change of time zone must not move. */
  day?: Day;
}

export interface DayStat {
  date: Day;
  rightCount: number;
  totalCount: number;
  dailyDone: boolean;
}

/** The workouts that counted for one date, packed as `progress/workoutLog.ts` describes. */
export interface WorkoutLog {
  date: Day;
  workouts: string;
}

export interface SprintBest {
  key: string;
  score: number;
  achievedAt: string;
}

export interface TrickProgress {
  trickId: TrickId;
  lessonSeen: boolean;
  bestRight: number;
  mastered: boolean;
}

/** A skill's latest time as the focus. */
export interface Focus {
  skill: SkillId;
  startedAt: string;
  /** Why it was picked: `own` and `others` are shares of answers missed, or milliseconds. */
  reason: (typeof FOCUS_REASONS)[number];
  own: number;
  others: number;
  /** The days with a workout since it was picked. */
  daysDone: number;
  /** The date on which it was picked, last trained or ended. */
  lastDay: Day;
  isOver: boolean;
  /** The workout that completed it, unless the learner ended it early. */
  endedBy?: string | null;
}

/** One offer of something to do after the workout. The newest is the one on show. */
export interface NextStep extends Pick<Session, 'op' | 'level' | 'trickId' | 'skill'> {
  turn: number;
  date: Day;
  kind: (typeof STEP_KINDS)[number];
  done: boolean;
}

/** The highest level that was passed without the clock. */
export interface UntimedLevel {
  op: Operation;
  level: Level;
}

export interface Streak {
  current: number;
  longest: number;
  lastDay?: Day | null;
}

export interface Entitlement {
  status: AccessStatus;
  expiresAt?: string | null;
  checkedAt: string;
  /** The ISO 8601 length of a trial that was ordered and is not listed yet. */
  orderedTrial?: string | null;
  /** When the store confirmed a purchase that it has not listed yet. */
  boughtAt?: string | null;
  /** Since when the App Store has not listed a subscription that was due to renew. */
  unlistedSince?: string | null;
}

export interface Settings {
  sound: boolean;
  haptics: boolean;
  /** The last choices made in Practice. */
  practiceOp: OperationChoice;
  practiceMode: (typeof PRACTICE_MODES)[number];
  practiceLevel?: Level | null;
}

/** Everything that is stored, by record type. Lists run oldest first. */
export interface Records {
  OperationLevel: readonly OperationLevel[];
  Session: readonly Session[];
  Attempt: readonly Attempt[];
  DayStat: readonly DayStat[];
  WorkoutLog: readonly WorkoutLog[];
  SprintBest: readonly SprintBest[];
  TrickProgress: readonly TrickProgress[];
  Focus: readonly Focus[];
  NextStep: readonly NextStep[];
  UntimedLevel: readonly UntimedLevel[];
  Streak: Streak;
  Entitlement: Entitlement;
  Settings: Settings;
}

export type RecordType = keyof Records;

export const EMPTY_RECORDS: Records = {
  OperationLevel: [],
  Session: [],
  Attempt: [],
  DayStat: [],
  WorkoutLog: [],
  SprintBest: [],
  TrickProgress: [],
  Focus: [],
  NextStep: [],
  UntimedLevel: [],
  Streak: { current: 0, longest: 0 },
  Entitlement: { status: 'none', checkedAt: '1970-01-01T00:00:00.000Z' },
  Settings: { sound: true, haptics: true, practiceOp: 'add', practiceMode: 'practice' },
};

export const RECORD_TYPES = Object.keys(EMPTY_RECORDS) as RecordType[];

/** All that a reset leaves. */
export const NOT_PROGRESS: readonly RecordType[] = ['Entitlement', 'Settings'];

export const withoutProgress = ({ Entitlement, Settings }: Records): Records => ({
  ...EMPTY_RECORDS,
  Entitlement,
  Settings,
});
