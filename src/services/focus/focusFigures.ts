import { missShare, type SkillCost } from '@/services/learner/skillCosts';
import { medianMs } from '@/services/numbers/times';
import type { Attempt, Focus, Records } from '@/services/records/records';
import { workoutAnswers } from '@/services/records/rows';
import { usesSkill } from '@/services/skills/skills';
import { LEVELS, type Level } from '@/services/tasks/task';

const ANSWERS_BEFORE = 12;

/** The larger of a skill's two costs, as two figures of which the skill's is the worse. */
export function reasonFor(cost: SkillCost): Pick<Focus, 'reason' | 'own' | 'others'> {
  const { own, others, inTime, inMisses, timesAsLong } = cost;
  const ownMs = tallyOf(own.map(({ attempt }) => attempt)).medianMs;
  return ownMs === null || inMisses >= inTime
    ? { reason: 'misses', own: missShare(own), others: missShare(others) }
    : { reason: 'time', own: Math.round(ownMs), others: Math.round(ownMs / timesAsLong) };
}

interface SkillTally {
  missed: number;
  answered: number;
  /** Of the right answers. */
  medianMs: number | null;
}

/** The workout answers with a skill at one level, before it became the focus and since. */
export interface FocusResult extends Pick<Focus, 'skill' | 'reason'> {
  level: Level;
  before: SkillTally;
  since: SkillTally;
}

function tallyOf(attempts: readonly Attempt[]): SkillTally {
  const right = attempts.filter((attempt) => attempt.correct);
  return {
    missed: attempts.length - right.length,
    answered: attempts.length,
    medianMs: medianMs(right),
  };
}

/** For the workout that completed a focus, at the level that has the most to compare. */
export function focusResult(records: Records, workoutId: string): FocusResult | undefined {
  const focus = records.Focus.find(({ endedBy }) => endedBy === workoutId);
  if (!focus) return undefined;
  const { skill, reason, startedAt } = focus;
  const answers = workoutAnswers(records);
  const end = answers.findLastIndex(({ sessionId }) => sessionId === workoutId);
  const own = answers.slice(0, end + 1).filter((attempt) => usesSkill(attempt, skill));
  const results = LEVELS.map((level) => {
    const atLevel = own.filter((attempt) => attempt.level === level);
    const before = atLevel.filter(({ createdAt }) => createdAt <= startedAt);
    const since = atLevel.filter(({ createdAt }) => createdAt > startedAt);
    return {
      skill,
      reason,
      level,
      before: tallyOf(before.slice(-ANSWERS_BEFORE)),
      since: tallyOf(since),
    };
  });
  const pairs = ({ before, since }: FocusResult) => Math.min(before.answered, since.answered);
  // A level that fell away under the focus can leave no answer since.
  return results
    .filter(({ before, since }) => before.answered + since.answered > 0)
    .sort((x, y) => pairs(y) - pairs(x) || y.since.answered - x.since.answered)[0];
}
