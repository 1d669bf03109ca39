import { total } from '@/services/numbers/averages';
import { DRAWING_WIDTH, shareOut, widthOf, type Drawing, type Label, type Stroke } from './drawing';

export interface Jump {
  from: number;
  to: number;
  isMarked: boolean;
}

const LINE_Y = 44;
const STOPS_Y = LINE_Y + 16;
/** A jump back runs under the numbers, so that it never crosses the one that it corrects. */
const OUT = { y: LINE_Y - 5, rise: -19, labelY: 9 };
const BACK = { y: STOPS_Y + 11, rise: 11, labelY: STOPS_Y + 33 };
const CLEARANCE = 4;

const signed = ({ from, to }: Jump) => (to > from ? `+${to - from}` : `−${from - to}`);

/** An arc with an arrowhead that follows its slope. */
function arrow(fromX: number, toX: number, { y, rise }: typeof OUT): string {
  const bend = (toX - fromX) * 0.15;
  const top = y + (rise * 4) / 3;
  const slope = Math.atan2(top - y, -bend);
  const barb = (turn: number) =>
    `${toX + 7 * Math.cos(slope + turn)} ${y + 7 * Math.sin(slope + turn)}`;
  const arc = `M${fromX} ${y}C${fromX + bend} ${top} ${toX - bend} ${top} ${toX} ${y}`;
  return `${arc}M${barb(0.5)}L${toX} ${y}L${barb(-0.5)}`;
}

/** An open number line: the numbers stand in order, with room for their labels. */
export function drawNumberLine(jumps: Jump[], answer: number): Drawing {
  const stops = [...new Set(jumps.flatMap(({ from, to }) => [from, to]))].sort((x, y) => x - y);
  const room = Math.max(...stops.map(widthOf), ...jumps.map(signed).map(widthOf)) + CLEARANCE;
  const margin = Math.max(room / 2, 16);
  const gaps = shareOut(
    DRAWING_WIDTH - 2 * margin,
    stops.slice(1).map((stop, at) => ({ least: room, value: stop - (stops[at] ?? 0) }))
  );
  const xOf = (stop: number) => margin + total(gaps.slice(0, stops.indexOf(stop)));
  const isUp = ({ from, to }: Jump) => to > from;
  const sideOf = (jump: Jump) => (isUp(jump) === isUp(jumps[0] ?? jump) ? OUT : BACK);
  const inkOf = ({ isMarked }: Jump) => (isMarked ? 'marked' : 'main');
  const ticks = stops.map((stop) => `M${xOf(stop)} ${LINE_Y - 3}v8`).join('');
  return {
    height: (jumps.map(sideOf).includes(BACK) ? BACK.labelY : STOPS_Y) + 9,
    strokes: [
      { path: `M1 ${LINE_Y + 1}H${DRAWING_WIDTH - 1}${ticks}`, ink: 'quiet' },
      ...jumps.map((jump): Stroke => ({
        path: arrow(xOf(jump.from), xOf(jump.to), sideOf(jump)),
        ink: inkOf(jump),
      })),
    ],
    labels: [
      ...stops.map((stop): Label => ({
        text: String(stop),
        x: xOf(stop),
        y: STOPS_Y,
        ink: stop === answer && stop === jumps.at(-1)?.to ? 'answer' : 'plain',
      })),
      ...jumps.map((jump): Label => ({
        text: signed(jump),
        x: (xOf(jump.from) + xOf(jump.to)) / 2,
        y: sideOf(jump).labelY,
        ink: inkOf(jump),
      })),
    ],
  };
}
