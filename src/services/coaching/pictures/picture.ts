import { isSum } from '@/services/tasks/task';
import type { Working } from '../methods/method';
import { askedIn, type Step } from '../steps';
import type { Drawing } from './drawing';
import { drawNumberLine, type Jump } from './numberLine';
import { drawRectangle } from './rectangle';

/** Steps that walk along a number line, and turn back once at most. */
function jumpsOf(start: number | undefined, steps: Step[], marked: Step[]): Jump[] | undefined {
  const jumps = steps.map((line) => ({
    from: askedIn(line).a,
    to: line.result,
    isMarked: marked.includes(line),
  }));
  const followsOn = jumps.every(({ from }, at) => from === (jumps[at - 1]?.to ?? start));
  const isWalk = steps.every(({ op, operands }) => isSum(op) && operands.length === 2);
  const turns = steps.filter(({ op }, at) => at > 0 && op !== steps[at - 1]?.op).length;
  return followsOn && isWalk && turns <= 1 ? jumps : undefined;
}

/** The picture of a working whose lines are `shown`, if it has the shape of one. */
export function pictureOf(working: Working, shown: Step[], marked: Step[]): Drawing | undefined {
  const { area, stops, isOnLine, steps } = working;
  const answer = steps.at(-1)?.result ?? 0;
  if (area) return drawRectangle(area, answer);
  const start = steps[0]?.operands[0];
  const jumps = isOnLine
    ? (jumpsOf(start, shown, marked) ?? jumpsOf(start, steps, marked))
    : stops?.slice(1).map((to, at) => ({ from: stops[at] ?? to, to, isMarked: false }));
  return jumps && drawNumberLine(jumps, answer);
}
