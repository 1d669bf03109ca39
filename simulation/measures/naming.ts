import { weakSkill } from '@/services/skills/diagnosis';
import { SKILL_IDS, type SkillId } from '@/services/skills/skillIds';
import { SKILLS } from '@/services/skills/skills';
import type { Table } from '../../bench/report';
import { randomFor } from '../chance';
import { DRAW_COLUMNS, DRAWS, type Draw } from '../draws';
import { percent, shareOf, times } from '../figures';
import { inventLearner, kindAt } from '../learner';
import { playDays } from '../player';

const LEARNERS = 336;

const CASES = [
  { name: 'strong', strength: 1, count: 1, days: 7, target: 0.9 },
  { name: 'half as strong', strength: 0.5, count: 1, days: 14, target: 0.8 },
  { name: 'two strong ones, either', strength: 1, count: 2, days: 7, target: 0.9 },
];

const skillAt = (index: number) => SKILL_IDS[index % SKILL_IDS.length];

/** For each learner, whether a card named their very weakness in time. */
function trials({ name, strength, count, days }: (typeof CASES)[number], draw: Draw, seed: number) {
  return times(LEARNERS / count, (index) => {
    const random = randomFor(seed, name, index);
    const skills = times(count, (nth) => skillAt(index + 5 * nth));
    const weaknesses = skills.map((skill) => ({ skill, strength }));
    const learner = inventLearner(random, { ...kindAt(index), weaknesses });
    for (const { records } of playDays(learner, random, { days, draw })) {
      if (skills.includes(weakSkill(records)?.skill)) return { skill: skills[0], named: true };
    }
    return { skill: skills[0], named: false };
  });
}

export function naming(seed: number): Table[] {
  const results = CASES.map((one) => DRAWS.map((draw) => trials(one, draw, seed)));
  const named = (all: (typeof results)[0][0], only?: SkillId) =>
    shareOf(
      all.filter(({ skill }) => !only || skill === only),
      (trial) => trial.named
    );
  return [
    {
      title: 'A weakness is named',
      target: 'a strong one for 90% of learners by workout 7, and half that for 80% by workout 14',
      columns: ['weakness', 'by workout', ...DRAW_COLUMNS],
      rows: CASES.map(({ name, days, target }, at) => ({
        cells: [name, `${days}`, ...results[at].map((all) => percent(named(all)))],
        met: named(results[at][1]) >= target,
      })),
    },
    {
      title: 'The same learners in the app, by skill',
      target: 'none of its own',
      columns: ['skill', 'strong', 'half as strong'],
      rows: SKILL_IDS.map((skill) => ({
        cells: [SKILLS[skill].name, ...[0, 1].map((at) => percent(named(results[at][1], skill)))],
      })),
    },
  ];
}
