import { dayOf, type Moment } from '@/services/calendar/days';
import { skillRows, type SkillRow } from '@/services/focus/skillRows';
import { currentLevels, shiftedLevel } from '@/services/levels/levelRule';
import { bestSprint } from '@/services/progress/sprintBest';
import { timelineOf, type Timeline, type TimeSpan } from '@/services/progress/timeline';
import { trendOf, type Trend } from '@/services/progress/trend';
import { bestLogged, type LoggedOperation } from '@/services/progress/workoutLog';
import type { Records } from '@/services/records/records';
import { LEVELS, type Level, type Operation } from '@/services/tasks/task';

export interface OperationOverview {
  level: Level;
  trend: Trend;
  timeline: Timeline;
  skills: SkillRow[];
  /** At this level or, while it has none, at the one before. */
  bestPace: LoggedOperation | undefined;
  sprintBests: { level: Level; score: number }[];
}

/** Every figure on an operation's page. */
export function operationOverview(
  records: Records,
  op: Operation,
  span: TimeSpan,
  now: Moment
): OperationOverview {
  const { WorkoutLog: log } = records;
  const today = dayOf(now);
  const level = currentLevels(records.OperationLevel)[op];
  const below = shiftedLevel(level, -1);
  return {
    level,
    trend: trendOf(log, op, level, today),
    timeline: timelineOf(log, op, span, today),
    skills: skillRows(records, op),
    bestPace: bestLogged(log, op, level) ?? (below && bestLogged(log, op, below)),
    sprintBests: LEVELS.flatMap((each) => {
      const best = bestSprint(records.SprintBest, { op, level: each });
      return best ? [{ level: each, score: best.score }] : [];
    }),
  };
}
