import { isWorkout, recentEvidence, type RoundEvidence } from '@/services/learner/evidence';
import type { Records } from '@/services/records/records';
import type { SkillId } from '@/services/skills/skillIds';
import { assessSkills, NAMED, type Assessment } from './assessment';
import { FEWEST_ANSWERS, isSlower, missesMore, skillFigures } from './skillFigures';
import type { SkillFigures } from './skillFigures';

/** The chances of a weakness at which a skill is looked into, and at which a named one is let go. */
const DOUBTED = 0.002;
const CLEARED = 0.6;
/** The strength by which another weakness must lead to take the place of the named one. */
const LEAD = 1;
const NOTABLE_EXCESS = Math.log(1.1);

/** A weak skill, with the evidence. */
export interface Finding extends SkillFigures, Pick<Assessment, 'excess'> {}

export interface Diagnosis {
  weak?: Finding;
  weakRounds?: readonly RoundEvidence[];
  /** The skill that the newest workout aimed at, if it showed that skill to be weak no longer. */
  recovered?: { skill: SkillId; sessionId: string };
  /** Skills that more tasks would settle: the untested, and those that may be weak. */
  inDoubt: Assessment[];
}

const findingFrom = ({ skill, excess, rounds }: Assessment): Finding => ({
  ...skillFigures(rounds, skill),
  excess,
});

const fallsShort = (finding: Finding) =>
  isSlower(finding) || missesMore(finding) || finding.excess >= NOTABLE_EXCESS;

function isEvident(assessment: Assessment): boolean {
  const finding = findingFrom(assessment);
  return finding.answered >= FEWEST_ANSWERS && fallsShort(finding);
}

/** A card that has nothing left to show needs less to go. */
const hasRecovered = (assessment: Assessment) =>
  assessment.chance < (fallsShort(findingFrom(assessment)) ? CLEARED : NAMED);

function conclusionFrom(assessments: readonly Assessment[], held?: Assessment): Diagnosis {
  const standing = (one: Assessment) => one.strength + (one === held ? LEAD : 0);
  const weakest = assessments
    .filter((one) => one === held || one.chance >= NAMED)
    .sort((x, y) => standing(y) - standing(x))
    .find(isEvident);
  return {
    weak: weakest && findingFrom(weakest),
    weakRounds: weakest?.rounds,
    inDoubt: assessments.filter((one) => one !== weakest && one.chance >= DOUBTED),
  };
}

/** For rounds that end with a workout. The skill that it aimed at is held until it is cleared. */
function afterWorkout(rounds: readonly RoundEvidence[]): Diagnosis {
  const assessments = assessSkills(rounds);
  const workout = rounds.at(-1)?.session;
  const aimed = assessments.find(({ skill }) => skill === workout?.skill);
  return aimed?.rounds.length && workout?.status === 'finished' && hasRecovered(aimed)
    ? { ...conclusionFrom(assessments), recovered: { skill: aimed.skill, sessionId: workout.id } }
    : conclusionFrom(assessments, aimed);
}

/** Rounds since the last workout can name a weakness, but take back nothing that it showed. */
function diagnoseRounds(rounds: readonly RoundEvidence[]): Diagnosis {
  const untilWorkout = rounds.slice(0, rounds.findLastIndex(isWorkout) + 1);
  const diagnosis = afterWorkout(untilWorkout);
  if (diagnosis.weak || untilWorkout.length === rounds.length) return diagnosis;
  const { recovered } = diagnosis;
  const assessments = assessSkills(rounds).filter(({ skill }) => skill !== recovered?.skill);
  return { ...conclusionFrom(assessments), recovered };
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

/** The rounds to show a skill by. The weak one's are those behind its card, so that pages agree. */
export function roundsShowing(records: Records): (skill: SkillId) => readonly RoundEvidence[] {
  const { weak, weakRounds } = diagnose(records);
  const rounds = recentEvidence(records);
  return (skill) => (skill === weak?.skill && weakRounds) || rounds;
}
