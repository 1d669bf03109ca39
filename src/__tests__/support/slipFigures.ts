import { nameSlip } from '@/services/coaching/slips';
import { pick, seededRandom } from './seeded';
import { LEVEL_POOLS } from './taskSamples';
import { guess, knownSlips, typo } from './wrongAnswers';

/** Percentages over simulated wrong answers, with as many tasks from every operation and level. */
export function slipFigures(tasksPerLevel: number, seed = 1): Record<string, number> {
  const random = seededRandom(seed);
  const outcomes: Record<string, boolean[]> = {};
  const note = (name: string, outcome: boolean) => (outcomes[name] ??= []).push(outcome);
  for (const [, pool] of LEVEL_POOLS) {
    for (let count = 0; count < tasksPerLevel; count++) {
      const task = pool.at(Math.floor(random() * pool.size));
      const known = knownSlips(task);
      if (known.length > 0) {
        const { kind, typed, isCut } = pick(pick(known, random), random);
        const named = nameSlip(task, typed)?.kind;
        note('namedRightly', named === kind);
        if (!isCut) note('namedRightlyWhenWhole', named === kind);
        else if (kind === 'operation') note('rareSlipsReadFromFirstDigits', named === kind);
        else note('namedRightlyWhenCut', named === kind);
        note('namedWrongly', !!named && named !== kind);
      }
      for (const [name, typed] of [
        ['guesses', guess(task, random)],
        ['typos', typo(task, random)],
      ] as const) {
        const named = nameSlip(task, typed)?.kind;
        const isDiagnosed = !!named && named !== 'key';
        note(`${name}DiagnosedInAll`, isDiagnosed);
        if (known.flat().some((slip) => slip.typed === typed)) continue;
        note(`${name}Diagnosed`, isDiagnosed);
        note(`${name}CalledAKey`, named === 'key');
      }
    }
  }
  return Object.fromEntries(
    Object.entries(outcomes).map(([name, all]) => [
      name,
      Math.round((1000 * all.filter(Boolean).length) / all.length) / 10,
    ])
  );
}
