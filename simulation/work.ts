// How an invented learner sees a task. Nothing here uses the app's effort or skills, so that the
// app has to find a learner out, and cannot just agree with itself.
import type { SkillId } from '@/services/skills/skillIds';
import type { Problem } from '@/services/tasks/task';

export interface Work {
  /** One-digit sums or differences, and one-digit products, as the two digits that make them. */
  sums: [number, number][];
  products: [number, number][];
  /** The places (1, 10, …) that receive a carry or lend a borrow. */
  crossings: number[];
  skills: SkillId[];
}

const digitsOf = (value: number) => [...String(value)].map(Number).reverse();

function additiveWork({ op, a, b, answer }: Problem): Work {
  const [x, y] = op === 'add' ? [a, b] : [answer, b];
  const crossings = [10, 100, 1000, 10_000].filter((unit) => (x % unit) + (y % unit) >= unit);
  const twice = crossings.filter((unit) => digitsOf(y)[Math.log10(unit) - 1] > 0).length > 1;
  const fromZero = crossings.some((unit) => digitsOf(a)[Math.log10(unit)] === 0);
  const uses: Partial<Record<SkillId, boolean>> =
    op === 'add'
      ? { carrying: crossings.length > 0, 'carrying-twice': twice }
      : {
          borrowing: crossings.length > 0,
          'borrowing-twice': twice,
          'borrowing-across-zero': fromZero,
        };
  return {
    sums: digitsOf(y).map((digit, place) => [digitsOf(x)[place] ?? 0, digit]),
    products: [],
    crossings,
    skills: (Object.keys(uses) as SkillId[]).filter((skill) => uses[skill]),
  };
}

function multiplicativeWork({ op, a, b, answer }: Problem): Work {
  const x = op === 'mul' ? a : answer;
  const work: Work = { sums: [], products: [], crossings: [], skills: [] };
  // Each digit of b makes a row, as on paper, and the rows are added.
  const rows = digitsOf(b).map((q, row) => {
    let carried = 0;
    digitsOf(x).forEach((p, place) => {
      work.products.push([p, q]);
      if (carried > 0) work.sums.push([(p * q) % 10, carried]);
      if (((p * q) % 10) + carried > 9) work.crossings.push(10 ** (place + 1));
      carried = Math.floor((p * q + carried) / 10);
    });
    return x * q * 10 ** row;
  });
  if (rows.length > 1) {
    const total = additiveWork({ op: 'add', a: rows[1], b: rows[0], answer: x * b });
    work.sums.push(...total.sums.slice(1));
    work.crossings.push(...total.crossings);
  }
  const tables = work.products.filter((fact) => Math.min(...fact) > 1).flat();
  work.skills = tables.filter((digit) => digit > 2).map((digit) => `table-${digit}` as SkillId);
  if (work.products.some((fact) => Math.min(...fact) >= 6)) work.skills.push('hard-facts');
  return work;
}

export const workOf = (problem: Problem): Work =>
  problem.op === 'add' || problem.op === 'sub'
    ? additiveWork(problem)
    : multiplicativeWork(problem);
