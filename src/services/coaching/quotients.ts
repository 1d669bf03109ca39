import { chain, gapUpTo, joined, placeParts, roundUnit, step, type Working } from './steps';

export function workDivision(a: number, b: number): Working {
  const quotient = a / b;
  if (quotient < 10) {
    return {
      method: 'Use the times table backwards',
      steps: [step('mul', b, quotient), step('div', a, b)],
    };
  }
  const pieces = placeParts(quotient);
  if (pieces.length === 1) {
    const unit = roundUnit(quotient);
    return {
      method: 'Leave the zeros for last',
      steps: chain(a / unit, ['div', b], ['mul', unit]),
    };
  }
  if (b === 5)
    return { method: 'Double, then divide by 10', steps: chain(a, ['mul', 2], ['div', 10]) };
  if (b === 20)
    return { method: 'Divide by 10, then halve', steps: chain(a, ['div', 10], ['div', 2]) };
  if (b === 25)
    return { method: 'Times 4, then divide by 100', steps: chain(a, ['mul', 4], ['div', 100]) };
  if (b === 4 && a < 200) return { method: 'Halve twice', steps: chain(a, ['div', 2], ['div', 2]) };

  const chunk = (piece: number) => step('div', piece * b, b);
  const gap = gapUpTo(quotient, quotient > 100 ? 100 : 10);
  if (quotient > 100 ? gap < 10 : gap === 1 || (gap === 2 && b > 10)) {
    return {
      method: `Go up to ${(quotient + gap) * b}, then correct`,
      steps: joined('sub', chunk(quotient + gap), chunk(gap)),
    };
  }
  return {
    method: `Split ${a} into ${pieces.map((piece) => piece * b).join(' + ')}`,
    steps: joined('add', ...pieces.map(chunk)),
  };
}
