import type { Working } from '../methods/method';
import { askedIn, type Step } from '../steps';
import type { Drawing } from './drawing';
import { drawNumberLine } from './numberLine';
import { drawRectangle } from './rectangle';

/** The picture of a working whose lines are `shown`, if it has the shape of one. */
export function pictureOf(working: Working, shown: Step[], marked: Step[]): Drawing | undefined {
  const { area, stops, isOnLine } = working;
  const answer = shown.at(-1)?.result ?? 0;
  if (area) return drawRectangle(area, answer);
  const jumps = isOnLine
    ? shown.map((line) => ({
        from: askedIn(line).a,
        to: line.result,
        isMarked: marked.includes(line),
      }))
    : stops?.slice(1).map((to, at) => ({ from: stops[at] ?? to, to, isMarked: false }));
  return jumps && drawNumberLine(jumps, answer);
}
