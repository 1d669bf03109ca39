import type { Session } from './records';

/** Finer than the stored kinds: a round on one skill is stored as practice. */
export type RoundKind = Session['kind'] | 'skill';

interface RoundRules {
  storedAs: Session['kind'];
  /** It moves the levels and the streak, its answers count at once, and it can be resumed. */
  isWorkout?: true;
  /** It runs against the clock, with a Skip key and a best score. */
  isSprint?: true;
  /** Its tasks were not just shown or rehearsed, so they show what the learner can do. */
  testsLearner?: true;
  /** Unless a level was chosen, its tasks carry the learner's own. */
  usesOwnLevels?: true;
  listsSlowAnswers?: true;
}

export const ROUND_RULES: Record<RoundKind, RoundRules> = {
  daily: {
    storedAs: 'daily',
    isWorkout: true,
    testsLearner: true,
    usesOwnLevels: true,
    listsSlowAnswers: true,
  },
  practice: {
    storedAs: 'practice',
    testsLearner: true,
    usesOwnLevels: true,
    listsSlowAnswers: true,
  },
  sprint: { storedAs: 'sprint', isSprint: true, testsLearner: true, usesOwnLevels: true },
  trick: { storedAs: 'trick', usesOwnLevels: true },
  review: { storedAs: 'review' },
  skill: { storedAs: 'practice', listsSlowAnswers: true },
};

export const kindOf = ({ kind, skill }: Session): RoundKind =>
  kind === 'practice' && skill ? 'skill' : kind;

export const rulesOf = (session: Session) => ROUND_RULES[kindOf(session)];

export const isWorkout = (session: Session) => rulesOf(session).isWorkout === true;
