import { diagnose } from '@/services/skills/diagnosis';
import { SKILL_IDS } from '@/services/skills/skillIds';
import type { Table } from '../../bench/report';
import { randomFor } from '../chance';
import { DRAW_COLUMNS, DRAWS, type Draw } from '../draws';
import { percent, shareOf, times } from '../figures';
import { inventLearner, kindAt } from '../learner';
import { playDays } from '../player';

const LEARNERS = 168;
const LAST_WEAK_DAY = 14;
const WITHIN = 10;

/** What became of the card of a learner who had it on their last weak day. */
function trial(index: number, draw: Draw, seed: number) {
  const random = randomFor(seed, 'recovery', index);
  const skill = SKILL_IDS[index % SKILL_IDS.length];
  const strength = index < LEARNERS / 2 ? 1 : 0.5;
  const weaknesses = [{ skill, strength, lastDay: LAST_WEAK_DAY }];
  const learner = inventLearner(random, { ...kindAt(index), weaknesses });
  const outcome = { isGone: false, wasTold: false };
  for (const { day, records } of playDays(learner, random, {
    days: LAST_WEAK_DAY + WITHIN,
    draw,
  })) {
    const { weak, recovered } = diagnose(records);
    if (day === LAST_WEAK_DAY && weak?.skill !== skill) return [];
    if (recovered?.skill === skill && day > LAST_WEAK_DAY) outcome.wasTold = true;
    outcome.isGone = weak === undefined;
  }
  return [outcome];
}

export function recovery(seed: number): Table[] {
  const outcomes = DRAWS.map((draw) => times(LEARNERS, (index) => trial(index, draw, seed)).flat());
  const [gone, told] = (['isGone', 'wasTold'] as const).map((fact) =>
    outcomes.map((all) => shareOf(all, (outcome) => outcome[fact]))
  );
  return [
    {
      title: 'A weakness ends',
      target: `the card is gone within ${WITHIN} workouts for 90% of learners`,
      columns: [`after ${WITHIN} workouts`, ...DRAW_COLUMNS],
      rows: [
        { cells: ['no card', ...gone.map((share) => percent(share))], met: gone[1] >= 0.9 },
        { cells: ['a summary has said so', ...told.map((share) => percent(share))] },
      ],
    },
  ];
}
