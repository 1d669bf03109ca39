import { execFile } from 'node:child_process';
import { parseArgs, promisify } from 'node:util';
import { asMarkdown } from '../bench/report';
import { climb } from './measures/climb';
import { fairness } from './measures/fairness';
import { focus } from './measures/focus';
import { cards, nextSteps } from './measures/nextSteps';
import { trends } from './measures/trends';

const MEASURES = { focus, nextSteps, fairness, climb, trends, cards };

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { seed: { type: 'string' } },
});
const names = positionals.length ? positionals : Object.keys(MEASURES);
const unknown = names.find((name) => !(name in MEASURES));
if (unknown) throw new Error(`No measure "${unknown}": use ${Object.keys(MEASURES).join(', ')}`);

// New learners each run, so that nothing gets tuned to one set.
const seed = Number(values.seed ?? Date.now() % 100_000);
const heading = `Simulated learners, seed ${seed}\n\n`;

/** In a process of its own, so that the measures share the cores. */
async function measuredApart(name: string) {
  const command = [...process.execArgv, process.argv[1], name, '--seed', `${seed}`];
  const { stdout } = await promisify(execFile)(process.execPath, command);
  return stdout.slice(heading.length).trimEnd();
}

process.stdout.write(heading);
if (names.length === 1) console.log(MEASURES[names[0]](seed).map(asMarkdown).join('\n'));
else Promise.all(names.map(measuredApart)).then((parts) => console.log(parts.join('\n\n')));
