import { pick } from '@/__tests__/support/seeded';
import type { SkillId } from '@/services/skills/skillIds';
import type { Random } from '@/services/tasks/random';
import { OPERATIONS, type Operation, type Problem } from '@/services/tasks/task';
import { between, scatter } from './chance';
import { workOf, type Work } from './work';

export interface Weakness {
  skill: SkillId;
  /** The share by which such tasks take longer, and the further share of them that is missed. */
  slower: number;
  missed: number;
  /** The days in which it fades to half. */
  halfLife?: number;
}

export const WEAKNESSES = {
  strong: { slower: 0.5, missed: 0.25 },
  'only slow': { slower: 0.5, missed: 0 },
  'only wrong': { slower: 0, missed: 0.25 },
  'half strength': { slower: 0.25, missed: 0.125 },
  'slowly recovering': { slower: 0.5, missed: 0.25, halfLife: 14 },
} satisfies Record<string, Omit<Weakness, 'skill'>>;

export interface Traits {
  /** Multiplies every time. */
  slowness: number;
  /** Seconds for each digit typed. */
  keySeconds: number;
  /** The chance of a wrong result in a table fact. Longer tasks go wrong more often. */
  errorRate: number;
  /** The chances, for each answer, of a neighbouring key and of looking away. */
  typoRate: number;
  pauseRate: number;
  /** The standard deviation of an answer's log time. */
  noise: number;
  /** The share by which times have fallen on day 30. They fall as a power of the day. */
  gain: number;
  /** The chance of a practice round after a day's workout. */
  keenness: number;
  weaknesses: Weakness[];
}

export interface Learner extends Traits {
  /** What the parts of a task cost this learner, in seconds or as a factor. */
  costs: { start: number; carry: number; size: number; holding: number };
  byOperation: Record<Operation, number>;
  /** Some facts just come easier than others: a factor for each pair of digits. */
  quirks: number[];
}

export const KINDS = {
  typical: {},
  quick: { slowness: 0.55, errorRate: 0.007 },
  slow: { slowness: 1.8 },
  erratic: { noise: 0.42, pauseRate: 0.04, errorRate: 0.08 },
  'slow fingers': { keySeconds: 2 },
  steady: { gain: 0 },
  keen: { keenness: 0.5 },
} satisfies Record<string, Partial<Traits>>;

/** Three learners whose days are followed one by one. */
export const PORTRAITS: Record<string, Partial<Traits>> = {
  quick: KINDS.quick,
  slow: { slowness: 3.2, errorRate: 0.01, gain: 0.2 },
  struggling: {
    slowness: 1.3,
    errorRate: 0.05,
    weaknesses: [{ skill: 'borrowing', ...WEAKNESSES.strong }],
  },
};

/** The kinds in turn, so that every sample holds them all. */
export const kindAt = (index: number): Partial<Traits> =>
  Object.values(KINDS)[index % Object.keys(KINDS).length];

/** Errors, typos, noise and gains span what real adults show; docs/simulation.md has the sources. */
export function inventLearner(random: Random, traits: Partial<Traits> = {}): Learner {
  const usual = { add: 1, sub: 1.15, mul: 1, div: 1.25 };
  return {
    slowness: scatter(0.2, random),
    keySeconds: 0.2 * scatter(0.2, random),
    errorRate: 0.033 * scatter(0.5, random),
    typoRate: 0.005,
    pauseRate: between(0, 0.02, random),
    noise: between(0.2, 0.33, random),
    gain: between(0.2, 0.48, random),
    keenness: 0,
    weaknesses: [],
    ...traits,
    costs: {
      start: 0.75 * scatter(0.2, random),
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

/** How long a task takes this learner without noise, and the chance of a wrong result. */
export function expectation(learner: Learner, problem: Problem, day: number) {
  const work = workOf(problem);
  const thinking = thinkingSeconds(learner, work) * learner.byOperation[problem.op];
  const seconds = learner.costs.start + learner.keySeconds * `${problem.answer}`.length + thinking;
  const practised = (1 - learner.gain) ** (Math.log(day) / Math.log(30));
  const weakness = learner.weaknesses.find(({ skill }) => work.skills.includes(skill));
  const { slower = 0, missed = 0, halfLife = Infinity } = weakness ?? {};
  const strength = 0.5 ** ((day - 1) / halfLife);
  const ms = 1000 * seconds * learner.slowness * practised * (1 + slower * strength);
  const right = Math.exp(-learner.errorRate * Math.sqrt(thinking)) * (1 - missed * strength);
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
