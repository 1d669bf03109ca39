import type { Session } from './records';

/** Finer than the stored kinds: a round on one skill is stored as practice. */
export type RoundKind = Session['kind'] | NonNullable<Session['variant']> | 'skill';

/** What a round is about, whether it is offered or has been played. */
export interface RoundSubject extends Pick<Session, 'op' | 'level' | 'trickId' | 'skill'> {
  kind: RoundKind;
}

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
  /** A good score opens the level after its own for such rounds. */
  opensLevel?: true;
  listsSlowAnswers?: true;
  /** Its summary sets its pace beside that of the learner's first workouts at its level. */
  comparesPace?: true;
  /** It has no summary, and ends on the screen that it was begun from. */
  leadsBack?: true;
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
  stepByStep: { storedAs: 'review', leadsBack: true },
  nextLevel: { storedAs: 'practice', opensLevel: true },
  catchUp: { storedAs: 'practice', listsSlowAnswers: true },
  passedLevel: { storedAs: 'practice', listsSlowAnswers: true, comparesPace: true },
};

export const kindOf = ({ kind, variant, skill }: Session): RoundKind =>
  variant ?? (kind === 'practice' && skill ? 'skill' : kind);

export const subjectOf = (session: Session): RoundSubject => ({
  ...session,
  kind: kindOf(session),
});

export const rulesOf = (session: Session) => ROUND_RULES[kindOf(session)];

export const isWorkout = (session: Session) => rulesOf(session).isWorkout === true;
