import { WORKOUT_LENGTH } from '@/services/levels/levelRule';
import { liesInLevel } from '@/services/levels/levelTable';
import type { Attempt, Records } from '@/services/records/records';
import { attemptsIn } from '@/services/records/rows';
import { alone } from '@/services/round/questions';
import { resumableWorkout } from '@/services/streak/workoutDay';
import { LEVELS, OPERATIONS, problemOf, type Task } from '@/services/tasks/task';
import { newSession, type PlanSources, type RoundPlan } from './newSession';
import { drawWorkout } from './workoutTasks';

// A plan lists its tasks in order, parted by spaces. "47add38@3" is 47 + 38 at level 3.
const PACKED_TASK = /^(\d+)([a-z]+)(\d+)@(\d)$/;

const packedTask = ({ a, op, b, level }: Task) => `${a}${op}${b}@${level}`;

/** Nothing for a text that is no task of its level. */
function unpackedTask(text: string): Task[] {
  const [, a, opName, b, levelDigit] = PACKED_TASK.exec(text) ?? [];
  const op = OPERATIONS.find((known) => known === opName);
  const level = LEVELS.find((known) => known === Number(levelDigit));
  if (!op || !level) return [];
  const task = { ...problemOf(op, Number(a), Number(b)), level };
  return Number.isInteger(task.answer) && liesInLevel(task, level) ? [task] : [];
}

function tasksLeft(plan: string | undefined, answered: readonly Attempt[]): Task[] {
  const done = new Set(answered.map(packedTask));
  return (plan?.split(' ') ?? []).filter((text) => !done.has(text)).flatMap(unpackedTask);
}

/** The workout that is under way, with the tasks that it was given, or a new one. */
export function planWorkout(records: Records, sources: PlanSources): RoundPlan {
  const { now, random } = sources;
  const underWay = resumableWorkout(records, now);
  const answered = underWay ? attemptsIn(records, underWay.id) : [];
  const answeredBefore = answered.length;
  const left = tasksLeft(underWay?.plan, answered);
  if (underWay && answeredBefore + left.length === WORKOUT_LENGTH) {
    return { session: underWay, questions: left.map(alone), answeredBefore };
  }
  const { tasks, skill } = drawWorkout(records, answered, now, random);
  const session = underWay ?? {
    ...newSession({ kind: 'daily', op: 'mix', skill }, sources),
    utcOffsetMinutes: now.utcOffsetMinutes,
  };
  const plan = tasks.map(packedTask).join(' ');
  return { session: { ...session, plan }, questions: tasks.map(alone), answeredBefore };
}
