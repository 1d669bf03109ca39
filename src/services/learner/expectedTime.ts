import { targetMsOf } from '@/services/levels/levelTable';
import { mean } from '@/services/numbers/averages';
import { groupsOf } from '@/services/numbers/groups';
import type { Attempt } from '@/services/records/records';
import { EFFORT_POWER, effortOf } from '@/services/tasks/effort';
import { isSum, type Task } from '@/services/tasks/task';
import { dot, fittedSlopes } from './leastSquares';
import { clippedLogs } from './outliers';

// Times are fitted as logarithms. A learner has one pace for each operation and level, and three
// slopes: for the effort of a sum, for that of a product, and for the digits to be typed.

const USUAL_SLOPES = [EFFORT_POWER, EFFORT_POWER, 0.2];
/** Toward the usual slopes, so that a few answers or one weak skill do not tilt them. */
const PULL = 3;

function traitsOf(task: Task): number[] {
  const effort = Math.log(effortOf(task));
  const digits = Math.log(String(task.answer).length);
  return isSum(task.op) ? [effort, 0, digits] : [0, effort, digits];
}

const groupOf = ({ op, level }: Task) => op + level;

const minus = (xs: readonly number[], ys: readonly number[]) =>
  xs.map((x, at) => x - (ys[at] ?? 0));

/** What the usual slopes leave unexplained in one group: its mean, and each answer against that. */
function centred(attempts: readonly Attempt[]) {
  const answers = attempts.map((attempt) => ({
    traits: traitsOf(attempt),
    ms: attempt.ms,
  }));
  const paces = clippedLogs(
    answers.map(({ traits, ms }) => ms / Math.exp(dot(USUAL_SLOPES, traits)))
  );
  const pace = mean(paces) ?? 0;
  const middle = USUAL_SLOPES.map(
    (_, at) => mean(answers.map(({ traits }) => traits[at] ?? 0)) ?? 0
  );
  const observations = answers.map(({ traits }, at) => ({
    traits: minus(traits, middle),
    outcome: (paces[at] ?? 0) - pace,
  }));
  return { pace, middle, observations };
}

/** Learns from right answers what this learner usually takes for a task, in milliseconds. */
export function fitExpectedTime(attempts: readonly Attempt[]): (task: Task) => number {
  const right = attempts.filter((attempt) => attempt.correct);
  const groups = new Map([...groupsOf(right, groupOf)].map(([name, own]) => [name, centred(own)]));
  const observations = [...groups.values()].flatMap((group) => group.observations);
  const beyondUsual = fittedSlopes(observations, PULL);
  return (task) => {
    const group = groups.get(groupOf(task));
    if (!group) return targetMsOf(task.level);
    const traits = traitsOf(task);
    return Math.exp(
      group.pace + dot(USUAL_SLOPES, traits) + dot(beyondUsual, minus(traits, group.middle))
    );
  };
}
