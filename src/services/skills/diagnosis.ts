import type { Records } from '@/services/records/records';
import { chanceOf, FIRST_BELIEF, supportFrom, updated } from './belief';
import { isWorkout, recentEvidence, type RoundEvidence } from './evidence';
import { missChancesIn } from './missChances';
import { FEWEST_ANSWERS, isSlower, missesMore, skillFigures } from './skillFigures';
import type { SkillFigures } from './skillFigures';
import { SKILL_IDS, type SkillId } from './skillIds';
import { slownessIn } from './slowness';

/** The chances of a weakness at which a skill is named, looked into, and let go. */
const NAMED = 0.8;
const DOUBTED = 0.1;
const CLEARED = 0.25;
/** A round's part in which weakness comes first, against the round after it. */
const FADE = 0.93;
/** The log odds by which another weakness must lead to take the place of the named one. */
const LEAD = 2;

/** A weak skill, with the evidence. */
export type Finding = SkillFigures;

export interface Diagnosis {
  weak?: Finding;
  /** The skill that the newest workout aimed at and showed to be weak no longer. */
  recovered?: { skill: SkillId; sessionId: string };
  /** Skills that may be weak, which more tasks would settle. */
  inDoubt: SkillId[];
}

interface Assessment {
  skill: SkillId;
  chance: number;
  /** Chances all end near 1, while this goes on telling a weakness from its neighbours. */
  strength: number;
}

function assessSkills(rounds: readonly RoundEvidence[]): Assessment[] {
  const slownessOf = slownessIn(rounds);
  return SKILL_IDS.map((skill) => {
    const missChances = missChancesIn(rounds, skill);
    let belief = FIRST_BELIEF;
    let totals = belief.map(() => 0);
    slownessOf(skill).forEach((slowness, at) => {
      const [round, misses] = [rounds[at], missChances[at]];
      if (!round || !misses) return;
      const support = supportFrom({ slowness, misses });
      totals = totals.map((total, kind) => FADE * total + (support[kind] ?? 0));
      // Any round can show a weakness, but only workouts show that it has passed.
      const counts = isWorkout(round) || chanceOf(belief) < NAMED;
      if (counts && misses.length > 0) belief = updated(belief, support);
    });
    return { skill, chance: chanceOf(belief), strength: Math.max(...totals) };
  });
}

const isEvident = (figures: SkillFigures) =>
  figures.answered >= FEWEST_ANSWERS && (isSlower(figures) || missesMore(figures));

function diagnoseRounds(rounds: readonly RoundEvidence[]): Diagnosis {
  const assessments = assessSkills(rounds);
  const throughWorkout = rounds.slice(0, rounds.findLastIndex(isWorkout) + 1);
  const workout = throughWorkout.at(-1)?.session;
  const aim = workout?.skill;

  // Judged as the workout left it, so that no later round takes back what its summary said.
  const asLeft =
    aim && throughWorkout.length < rounds.length ? assessSkills(throughWorkout) : assessments;
  const hasRecovered =
    workout?.status === 'finished' &&
    asLeft.some(({ skill, chance }) => skill === aim && chance < CLEARED);
  const held = hasRecovered ? undefined : aim;

  const standing = ({ skill, strength }: Assessment) => strength + (skill === held ? LEAD : 0);
  const weak = assessments
    .filter(({ skill, chance }) => skill === held || chance >= NAMED)
    .sort((x, y) => standing(y) - standing(x))
    .map(({ skill }) => skillFigures(rounds, skill))
    .find(isEvident);
  const inDoubt = assessments
    .filter(({ skill, chance }) => skill !== weak?.skill && chance >= DOUBTED)
    .sort((x, y) => y.chance - x.chance)
    .slice(0, 2)
    .map(({ skill }) => skill);

  const isSaid = aim && hasRecovered && weak?.skill !== aim;
  return { weak, inDoubt, recovered: isSaid ? { skill: aim, sessionId: workout.id } : undefined };
}

let newest: (Pick<Records, 'Attempt' | 'Session'> & { diagnosis: Diagnosis }) | undefined;

/** The newest result is kept, since the summary, Progress and the next workout all ask for it. */
export function diagnose(records: Records): Diagnosis {
  const { Attempt, Session } = records;
  if (newest?.Attempt !== Attempt || newest.Session !== Session) {
    newest = { Attempt, Session, diagnosis: diagnoseRounds(recentEvidence(records)) };
  }
  return newest.diagnosis;
}

/** The skill on which the learner is clearly worse than on the rest, if there is one. */
export const weakSkill = (records: Records) => diagnose(records).weak;
