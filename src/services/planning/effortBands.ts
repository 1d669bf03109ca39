import { levelSample, oncePerLevel } from '@/services/levels/levelEffort';
import { TASKS_PER_OPERATION } from '@/services/levels/levelRule';
import { carriesOrBorrows } from '@/services/skills/skills';
import { effortOf } from '@/services/tasks/effort';
import type { Problem } from '@/services/tasks/task';

/** About a fifth of a level's tasks, alike in effort. A workout asks one from each band. */
export interface EffortBand {
  /** Whether its tasks carry or borrow. */
  crosses: boolean;
  least: number;
  most: number;
}

function cutIntoBands(efforts: number[], count: number, crosses: boolean): EffortBand[] {
  efforts.sort((x, y) => x - y);
  const edge = (at: number) => efforts[Math.round((at * efforts.length) / count)] ?? Infinity;
  return Array.from({ length: count }, (_, at) => ({
    crosses,
    least: at === 0 ? 0 : edge(at),
    most: edge(at + 1),
  }));
}

/** Five bands that hold every task of the level between them. */
export const effortBands = oncePerLevel((op, level): readonly EffortBand[] => {
  const sample = levelSample(op, level);
  const [plain, crossing]: [number[], number[]] = [[], []];
  for (const { problem, effort } of sample) {
    (carriesOrBorrows(problem) ? crossing : plain).push(effort);
  }
  const share = Math.round((TASKS_PER_OPERATION * crossing.length) / sample.length);
  const crossingCount = Math.min(share, TASKS_PER_OPERATION - 1);
  return [
    ...cutIntoBands(plain, TASKS_PER_OPERATION - crossingCount, false),
    ...cutIntoBands(crossing, crossingCount, true),
  ];
});

/** The band nearest to a problem, and by what share of its effort the problem lies outside it. */
export function nearestBand(bands: readonly EffortBand[], problem: Problem) {
  const crosses = carriesOrBorrows(problem);
  const effort = effortOf(problem);
  const gaps = bands.map((band) =>
    band.crosses === crosses
      ? Math.max(0, band.least / effort - 1, 1 - band.most / effort)
      : Infinity
  );
  const gap = Math.min(...gaps);
  return { index: gaps.indexOf(gap), gap };
}
