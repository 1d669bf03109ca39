import { total } from '@/services/numbers/averages';
import type { Area } from '../methods/method';
import { DRAWING_WIDTH, shareOut, widthOf, type Drawing, type Label, type Stroke } from './drawing';

const TOP = 20;
const HEIGHT = 40;
const MIDDLE = TOP + HEIGHT / 2;
const BRACKET_Y = TOP + HEIGHT + 5;
const PADDING = 12;

/**
 * A rectangle cut into its parts: lengths above, areas inside. When a piece is taken off, it is
 * drawn dashed beside what stays, and a bracket names the whole that the two make.
 */
export function drawRectangle({ side, pieces }: Area, answer: number): Drawing {
  const cutOff = -Math.min(0, ...pieces);
  const lengths = cutOff ? [total(pieces), cutOff] : pieces;
  const left = widthOf(side) + 8;
  const right = DRAWING_WIDTH - 1;
  const widths = shareOut(
    right - left,
    lengths.map((length) => ({ least: widthOf(length * side) + PADDING, value: length }))
  );
  const strokes: Stroke[] = [];
  const labels: Label[] = [{ text: String(side), x: left / 2 - 2, y: MIDDLE, ink: 'main' }];
  for (const [at, length] of lengths.entries()) {
    const [x, width] = [left + total(widths.slice(0, at)), widths[at] ?? 0];
    const stays = !cutOff || at === 0;
    const outline = `M${x} ${TOP}h${width}v${HEIGHT}h${-width}`;
    strokes.push(
      stays
        ? { path: `${outline}z`, ink: 'main', look: 'filled' }
        : { path: outline, ink: 'quiet', look: 'dashed' }
    );
    const label = (value: number, y: number, ink: Label['ink']): Label => ({
      text: String(value),
      x: x + width / 2,
      y,
      ink: stays ? (cutOff && value === answer ? 'answer' : ink) : 'quiet',
    });
    labels.push(label(length, TOP - 11, 'main'), label(length * side, MIDDLE, 'plain'));
  }
  const whole = total(lengths);
  strokes.push({ path: `M${left} ${BRACKET_Y}v5H${right}v-5`, ink: 'quiet' });
  labels.push({
    text: `${whole} × ${side} = ${whole * side}`,
    x: (left + right) / 2,
    y: BRACKET_Y + 16,
    ink: 'quiet',
  });
  return { height: BRACKET_Y + 25, strokes, labels };
}
