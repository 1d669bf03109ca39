import { diagnose } from '@/services/focus/diagnosis';
import type { Table } from '../../bench/report';
import { randomFor } from '../chance';
import { DRAW_COLUMNS, DRAWS, type Draw } from '../draws';
import { percent, shareOf, times } from '../figures';
import { inventLearner, kindAt } from '../learner';
import { playDays } from '../player';
import { levelFor, skillAt } from '../weakLearners';

/** For each draw. Half have a strong weakness, and half one of half that strength. */
const LEARNERS = [78, 260];
const LAST_WEAK_DAY = 14;
const WITHIN = 10;

/** What became of the card of a learner who had it on their last weak day. */
function trial(index: number, strength: number, draw: Draw, seed: number) {
  const random = randomFor(seed, 'recovery', index);
  const skill = skillAt(index);
  const weaknesses = [{ skill, strength, lastDay: LAST_WEAK_DAY }];
  const learner = inventLearner(random, { ...kindAt(index), weaknesses });
  const course = { days: LAST_WEAK_DAY + WITHIN, draw, heldAt: levelFor(skill) };
  const outcome = { hadCard: false, isGone: false, wasTold: false, wasToldEarly: false };
  for (const { day, records } of playDays(learner, random, course)) {
    const { weak, recovered } = diagnose(records);
    if (recovered?.skill === skill)
      outcome[day > LAST_WEAK_DAY ? 'wasTold' : 'wasToldEarly'] = true;
    outcome.isGone = weak?.skill !== skill;
    if (day !== LAST_WEAK_DAY) continue;
    outcome.hadCard = !outcome.isGone;
    if (!outcome.hadCard) break;
  }
  return outcome;
}

export function recovery(seed: number): Table[] {
  const outcomes = DRAWS.map((draw, at) =>
    times(LEARNERS[at], (index) => trial(index, index < LEARNERS[at] / 2 ? 1 : 0.5, draw, seed))
  );
  const withCard = outcomes.map((all) => all.filter((outcome) => outcome.hadCard));
  const gone = withCard.map((all) => shareOf(all, (outcome) => outcome.isGone));
  const told = withCard.map((all) => shareOf(all, (outcome) => outcome.wasTold));
  const early = outcomes.map((all) => shareOf(all, (outcome) => outcome.wasToldEarly));
  const cells = (words: string, shares: number[]) => [words, ...shares.map((one) => percent(one))];
  return [
    {
      title: 'A weakness ends',
      target: `its card is gone within ${WITHIN} workouts for 90% of learners`,
      columns: ['', ...DRAW_COLUMNS],
      rows: [
        { cells: cells('the card is gone', gone), met: gone[1] >= 0.9 },
        { cells: cells('a summary has said so', told) },
        { cells: cells('a summary said so while it lasted', early) },
      ],
    },
  ];
}
