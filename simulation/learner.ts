import { pick } from '@/__tests__/support/seeded';
import type { SkillId } from '@/services/skills/skillIds';
import type { Random } from '@/services/tasks/random';
import { OPERATIONS, type Operation, type Problem } from '@/services/tasks/task';
import { between, scatter } from './chance';
import { workOf, type Work } from './work';

export interface Weakness {
  skill: SkillId;
  /** At 1, such tasks take half as long again, and a further quarter of them are missed. */
  strength: number;
  /** Only in the facts from 6 × 6 upward. */
  hardFactsOnly?: boolean;
  /** The last day on which the learner has it, counted from 1. */
  lastDay?: number;
}

export interface Traits {
  /** Multiplies every time. */
  slowness: number;
  /** The chance of a wrong result for each second of a typical learner's thinking. */
  errorRate: number;
  /** The chances, for each answer, of a neighbouring key and of looking away. */
  typoRate: number;
  pauseRate: number;
  /** The standard deviation of an answer's log time. */
  noise: number;
  /** The share by which times fall in every 30 days. */
  gain: number;
  /** The chance of a practice round after a day's workout. */
  keenness: number;
  weaknesses: Weakness[];
}

export interface Learner extends Traits {
  /** What the parts of a task cost this learner, in seconds or as a factor. */
  costs: { start: number; key: number; carry: number; size: number; holding: number };
  byOperation: Record<Operation, number>;
  /** Some facts just come easier than others: a factor for each pair of digits. */
  quirks: number[];
}

export const KINDS = {
  typical: {},
  quick: { slowness: 0.55, errorRate: 0.003, typoRate: 0.005 },
  slow: { slowness: 1.8 },
  erratic: { noise: 0.42, pauseRate: 0.04, errorRate: 0.03 },
  'many typos': { typoRate: 0.1 },
  improving: { slowness: 1.3, gain: 0.3 },
  keen: { keenness: 0.5 },
} satisfies Record<string, Partial<Traits>>;

/** The kinds in turn, so that every sample holds them all. */
export const kindAt = (index: number): Partial<Traits> =>
  Object.values(KINDS)[index % Object.keys(KINDS).length];

export function inventLearner(random: Random, traits: Partial<Traits> = {}): Learner {
  const usual = { add: 1, sub: 1.15, mul: 1, div: 1.25 };
  return {
    slowness: scatter(0.2, random),
    errorRate: 0.014 * scatter(0.4, random),
    typoRate: between(0.005, 0.03, random),
    pauseRate: between(0, 0.02, random),
    noise: between(0.2, 0.35, random),
    gain: 0,
    keenness: 0,
    weaknesses: [],
    ...traits,
    costs: {
      start: 0.75 * scatter(0.2, random),
      key: 0.2 * scatter(0.2, random),
      carry: 0.65 * scatter(0.25, random),
      size: scatter(0.25, random),
      holding: 0.12 * scatter(0.3, random),
    },
    byOperation: Object.fromEntries(
      OPERATIONS.map((op) => [op, usual[op] * scatter(0.12, random)])
    ) as Learner['byOperation'],
    quirks: Array.from({ length: 200 }, () => scatter(0.15, random)),
  };
}

/** Larger facts take longer, but for doubles and fives; each step slows those that follow it. */
function thinkingSeconds({ costs, quirks }: Learner, { sums, products, crossings }: Work): number {
  const quirk = (p: number, q: number, from: number) =>
    quirks[from + 10 * Math.min(p, q) + Math.max(p, q)] * (p === q ? 0.8 : 1);
  const steps = [
    ...sums.map(([p, q]) =>
      Math.min(p, q) === 0 ? 0.1 : (0.3 + 0.035 * costs.size * (p + q)) * quirk(p, q, 0)
    ),
    ...products.map(([p, q]) =>
      Math.min(p, q) < 2
        ? 0.2
        : (0.45 + 0.017 * costs.size * p * q * (p === 5 || q === 5 ? 0.6 : 1)) * quirk(p, q, 100)
    ),
    ...crossings.map(() => costs.carry),
  ];
  return steps.reduce((sum, step) => sum + step) * (1 + costs.holding * (steps.length - 1));
}

function isMet({ skill, hardFactsOnly, lastDay = Infinity }: Weakness, work: Work, day: number) {
  const isHard = (fact: number[]) =>
    Math.min(...fact) >= 6 && fact.some((digit) => skill === `table-${digit}`);
  return (
    day <= lastDay && (hardFactsOnly ? work.products.some(isHard) : work.skills.includes(skill))
  );
}

/** How long a task takes this learner without noise, and the chance of a wrong result. */
export function expectation(learner: Learner, problem: Problem, day: number) {
  const work = workOf(problem);
  const thinking = thinkingSeconds(learner, work) * learner.byOperation[problem.op];
  const seconds = learner.costs.start + learner.costs.key * `${problem.answer}`.length + thinking;
  let ms = 1000 * seconds * learner.slowness * (1 - learner.gain) ** ((day - 1) / 30);
  let right = Math.exp(-learner.errorRate * thinking);
  const strength = Math.max(
    0,
    ...learner.weaknesses.map((one) => (isMet(one, work, day) ? one.strength : 0))
  );
  ms *= 1 + 0.5 * strength;
  right *= 1 - 0.25 * strength;
  return { ms, missChance: 1 - right, work };
}

const KEYS_BESIDE = ['8', '24', '135', '26', '157', '2468', '359', '48', '5790', '68'];

function mistyped(answer: number, random: Random): number {
  const digits = [...String(answer)];
  const place = Math.floor(random() * digits.length);
  digits[place] = pick([...KEYS_BESIDE[Number(digits[place])]], random);
  return Number(digits.join(''));
}

/** A lost carry, a neighbour in the table or a near guess, as long as the answer. */
function miscalculated({ op, a, b, answer }: Problem, work: Work, random: Random): number {
  const telling = {
    add: work.crossings.map((unit) => -unit),
    sub: work.crossings,
    mul: [a, -a, b, -b],
    div: [1, -1],
  }[op];
  const fitting = (offsets: number[]) =>
    offsets.map((by) => answer + by).filter((n) => n > 0 && `${n}`.length === `${answer}`.length);
  const guess = pick(fitting([-20, -10, -4, -2, -1, 1, 2, 4, 10, 20]), random);
  return (random() < 0.6 && pick(fitting(telling), random)) || guess;
}

/** What the learner types, and after how long. */
export function respond(learner: Learner, problem: Problem, day: number, random: Random) {
  const { ms, missChance, work } = expectation(learner, problem, day);
  const awayMs = random() < learner.pauseRate ? between(3000, 45_000, random) : 0;
  let typed = problem.answer;
  if (random() < missChance) typed = miscalculated(problem, work, random);
  else if (random() < learner.typoRate) typed = mistyped(typed, random);
  return { typed, ms: ms * scatter(learner.noise, random) + awayMs };
}
