import { weakSkill } from '@/services/focus/diagnosis';
import { SKILL_IDS, type SkillId } from '@/services/skills/skillIds';
import { SKILLS } from '@/services/skills/skills';
import type { Table } from '../../bench/report';
import { randomFor } from '../chance';
import { DRAW_COLUMNS, DRAWS, type Draw } from '../draws';
import { percent, shareOf, times } from '../figures';
import { inventLearner, kindAt, KINDS } from '../learner';
import { playDays } from '../player';
import { LATER_SKILLS, levelFor, skillAt } from '../weakLearners';

/** For each draw: every skill with every kind of learner, this many times. */
const REPEATS = [2, 11];
const PAIRINGS = SKILL_IDS.length * Object.keys(KINDS).length;

const CASES = {
  strong: { strength: 1, count: 1, days: 7 },
  half: { strength: 0.5, count: 1, days: 28 },
  two: { strength: 1, count: 2, days: 7 },
};
type Case = keyof typeof CASES;

/** The workout after which a card first named this learner's very weakness. */
function trial(name: Case, index: number, draw: Draw, seed: number) {
  const { strength, count, days } = CASES[name];
  const random = randomFor(seed, name, index);
  const skills = times(count, (nth) => skillAt(index + 5 * nth));
  const weaknesses = skills.map((skill) => ({ skill, strength }));
  const learner = inventLearner(random, { ...kindAt(index), weaknesses });
  const [skill] = skills;
  for (const { day, records } of playDays(learner, random, {
    days,
    draw,
    heldAt: levelFor(skill),
  })) {
    if (skills.includes(weakSkill(records)?.skill)) return { skill, day };
  }
  return { skill, day: Infinity };
}

/** Misses 30% of the hard 7 and 8 facts, and is slow at them. Any card that trains those will do. */
function teenTrial(index: number, draw: Draw, seed: number) {
  const random = randomFor(seed, 'teen', index);
  const tables: SkillId[] = ['table-7', 'table-8'];
  const weaknesses = tables.map((skill) => ({ skill, strength: 1.2, hardFactsOnly: true }));
  const days = playDays(inventLearner(random, { weaknesses }), random, { days: 14, draw });
  for (const { day, records } of days) {
    if ([...tables, 'hard-facts'].includes(weakSkill(records)?.skill)) return day;
  }
  return Infinity;
}

export function naming(seed: number): Table[] {
  const play = (name: Case) =>
    DRAWS.map((draw, at) => times(REPEATS[at] * PAIRINGS, (i) => trial(name, i, draw, seed)));
  const trials = { strong: play('strong'), half: play('half'), two: play('two') };
  const named = (name: Case, by: number, counts = (_skill: SkillId) => true) =>
    trials[name].map((all) =>
      shareOf(
        all.filter(({ skill }) => counts(skill)),
        ({ day }) => day <= by
      )
    );
  const row = (words: string, shares: number[], target?: number) => ({
    cells: [words, ...shares.map((share) => percent(share))],
    met: target === undefined ? undefined : shares[1] >= target,
  });
  const teens = DRAWS.map((draw) => times(2 * PAIRINGS, (index) => teenTrial(index, draw, seed)));
  const teensNamed = (by: number) => teens.map((days) => shareOf(days, (day) => day <= by));
  const isEarly = (skill: SkillId) => !LATER_SKILLS.includes(skill);

  return [
    {
      title: 'A weakness is named',
      target: 'a strong one for 90% of learners by workout 7, and half that for 80% by workout 14',
      columns: ['weakness', ...DRAW_COLUMNS],
      rows: [
        row('strong, by 7', named('strong', 7), 0.9),
        row('… of the skills in level 1', named('strong', 7, isEarly), 0.9),
        row('either of two strong, by 7', named('two', 7), 0.9),
        row('half as strong, by 14', named('half', 14), 0.8),
        row('… of the skills in level 1', named('half', 14, isEarly), 0.8),
        row('half as strong, by 28', named('half', 28)),
        row('the hard 7 and 8 facts, by 7', teensNamed(7)),
        row('the hard 7 and 8 facts, by 14', teensNamed(14)),
      ],
    },
    {
      title: 'The same learners in the app, by skill',
      target: 'none of its own',
      columns: ['skill', 'strong, by 7', 'half, by 14'],
      rows: SKILL_IDS.map((id) => {
        const isIt = (skill: SkillId) => skill === id;
        return row(SKILLS[id].name, [named('strong', 7, isIt)[1], named('half', 14, isIt)[1]]);
      }),
    },
  ];
}
