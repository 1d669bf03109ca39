import type { Attempt } from '@/services/records/records';
import { isSlow, readAnswers, timeRatio } from './answers';

const MOST_SHOWN = 2;

/** A round's slow answers, the slowest first. `recent` helps to know what is usual. */
export const slowAnswers = (round: readonly Attempt[], recent: readonly Attempt[]): Attempt[] =>
  readAnswers([...new Set([...recent, ...round])])
    .filter((answer) => isSlow(answer) && round.includes(answer.attempt))
    .sort((x, y) => timeRatio(y) - timeRatio(x))
    .slice(0, MOST_SHOWN)
    .map(({ attempt }) => attempt);
