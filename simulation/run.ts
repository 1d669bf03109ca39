import { parseArgs } from 'node:util';
import { asMarkdown } from '../bench/report';
import { climb } from './measures/climb';
import { fairness } from './measures/fairness';
import { falseCards } from './measures/falseCards';
import { naming } from './measures/naming';
import { recovery } from './measures/recovery';
import { trends } from './measures/trends';

const MEASURES = { naming, falseCards, recovery, fairness, climb, trends };

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { seed: { type: 'string' } },
});
const names = positionals.length ? positionals : Object.keys(MEASURES);
const unknown = names.find((name) => !(name in MEASURES));
if (unknown) throw new Error(`No measure "${unknown}": use ${Object.keys(MEASURES).join(', ')}`);

// New learners each run, so that nothing gets tuned to one set.
const seed = Number(values.seed ?? Date.now() % 100_000);
console.log(`Simulated learners, seed ${seed}\n`);
for (const name of names) {
  for (const table of MEASURES[name](seed)) console.log(asMarkdown(table));
}
