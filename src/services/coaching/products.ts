import { chain, gapUpTo, joined, placeParts, roundUnit, step, type Working } from './steps';

/** A partial product; one times a number needs no line of its own. */
const part = (piece: number, factor: number) => (piece === 1 ? factor : step('mul', piece, factor));

const splitInto = (pieces: number[], factor: number, whole: number): Working => ({
  method: `Split ${whole} into ${pieces.join(' + ')}`,
  steps: joined('add', ...pieces.map((piece) => part(piece, factor))),
});

const roundUpAndCorrect = (rounded: number, factor: number, gap: number): Working => ({
  method: `Round ${rounded} up to ${rounded + gap}, then correct`,
  steps: joined('sub', step('mul', rounded + gap, factor), part(gap, factor)),
});

export const timesNine = (n: number): Working => ({
  method: `Times 10, then take ${n} off`,
  steps: chain(n, ['mul', 10], ['sub', n]),
});

export const timesFive = (n: number): Working => ({
  method: 'Times 10, then halve',
  steps: chain(n, ['mul', 10], ['div', 2]),
});

export const timesTwentyFive = (n: number): Working => ({
  method: 'Times 100, then halve twice',
  steps: chain(n, ['mul', 100], ['div', 2], ['div', 2]),
});

export function timesEleven(n: number): Working {
  const [tens, ones] = [Math.floor(n / 10), n % 10];
  if (ones === 0)
    return { method: `Times 10, then add ${n}`, steps: chain(n, ['mul', 10], ['add', n]) };
  const middle = chain(tens, ['add', ones], ['mul', 10]);
  return {
    method: 'The sum of the digits goes between them',
    steps: [...middle, step('add', tens * 100, (tens + ones) * 10, ones)],
  };
}

export function squareEndingInFive(n: number): Working {
  const tens = (n - 5) / 10;
  return {
    method: 'First digit times the next number, then append 25',
    steps: chain(tens, ['mul', tens + 1], ['mul', 100], ['add', 25]),
  };
}

export const percentViaTen = (percent: number, base: number): Working =>
  percent === 10
    ? { method: '10% is one tenth', steps: chain(base, ['div', 10]) }
    : { method: 'Find 10%, then scale it', steps: chain(base, ['div', 10], ['mul', percent / 10]) };

function tableFact(small: number, large: number): Working {
  if (small === 2) return { method: 'Double it', steps: [step('add', large, large)] };
  if (large === 9) return timesNine(small);

  if (small === 3)
    return {
      method: `Double it, then add ${large}`,
      steps: chain(large, ['mul', 2], ['add', large]),
    };
  if (small === 5 || large === 5) return timesFive(small + large - 5);
  if (small === 4) return { method: 'Double twice', steps: chain(large, ['mul', 2], ['mul', 2]) };
  return splitInto([5, small - 5], large, small);
}

function zerosLast(round: number, factor: number): Working {
  const unit = roundUnit(round);
  const lead = round / unit;
  if (lead === 1) return { method: 'Append the zeros', steps: [step('mul', round, factor)] };
  return { method: 'Leave the zeros for last', steps: chain(lead, ['mul', factor], ['mul', unit]) };
}

/** Breaks up `whole` by place, or rounds it when that is shorter. */
function byPlace(whole: number, factor: number): Working {
  const pieces = placeParts(whole);
  if (pieces.length === 1) return zerosLast(whole, factor);
  const gap = gapUpTo(whole, whole > 100 ? 100 : 10);
  const worthRounding =
    whole > 100 ? gap < 10 : gap === 1 || (gap === 2 && (whole > 20 || factor > 10));
  return worthRounding ? roundUpAndCorrect(whole, factor, gap) : splitInto(pieces, factor, whole);
}

function twoDigitsByTwo(small: number, large: number): Working {
  const other = (factor: number) => small + large - factor;
  const has = (factor: number) => small === factor || large === factor;
  if (small === large && small % 10 === 5) return squareEndingInFive(small);
  if (has(20)) return zerosLast(20, other(20));
  if (has(11)) return timesEleven(other(11));
  if (has(25)) return timesTwentyFive(other(25));
  // Break up the factor that lies nearer to a ten.
  const distance = (factor: number) => (factor % 10 >= 8 ? gapUpTo(factor, 10) : factor % 10);
  const whole = distance(small) < distance(large) ? small : large;
  return byPlace(whole, other(whole));
}

export function workMultiplication(a: number, b: number): Working {
  const [small, large] = [Math.min(a, b), Math.max(a, b)];
  if (large < 10) return tableFact(small, large);
  if (small >= 10) return twoDigitsByTwo(small, large);
  const isRound = placeParts(large).length === 1;
  if (small === 5 && !isRound) return timesFive(large);
  if (small === 9 && !isRound && large > 11 && large < 100 && large % 10 !== 9)
    return timesNine(large);
  return byPlace(large, small);
}
