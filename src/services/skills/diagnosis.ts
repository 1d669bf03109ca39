import type { Records } from '@/services/records/records';
import { assessSkills, NAMED, type Assessment } from './assessment';
import { isWorkout, recentEvidence, type RoundEvidence } from './evidence';
import { FEWEST_ANSWERS, isSlower, missesMore, skillFigures } from './skillFigures';
import type { SkillFigures } from './skillFigures';
import type { SkillId } from './skillIds';

/** The chances of a weakness at which a skill is looked into, and at which a named one is let go. */
const DOUBTED = 0.01;
const CLEARED = 0.3;
/** The strength by which another weakness must lead to take the place of the named one. */
const LEAD = 1;
const NOTABLE_EXCESS = Math.log(1.1);

/** A weak skill, with the evidence. */
export interface Finding extends SkillFigures, Pick<Assessment, 'excess'> {}

export interface Diagnosis {
  weak?: Finding;
  /** The skill that the newest workout aimed at, if it showed that skill to be weak no longer. */
  recovered?: { skill: SkillId; sessionId: string };
  /** Skills that more tasks would settle: the untested, and those that may be weak. */
  inDoubt: Assessment[];
}

const findingFrom = (rounds: readonly RoundEvidence[], { skill, excess }: Assessment): Finding => ({
  ...skillFigures(rounds, skill),
  excess,
});

const fallsShort = (finding: Finding) =>
  isSlower(finding) || missesMore(finding) || finding.excess >= NOTABLE_EXCESS;

const hasEnoughAnswers = ({ answered }: Finding) => answered >= FEWEST_ANSWERS;

const hasRecovered = (finding: Finding, { chance }: Assessment) =>
  hasEnoughAnswers(finding) && (chance < CLEARED || !fallsShort(finding));

function weakest(
  rounds: readonly RoundEvidence[],
  assessments: readonly Assessment[],
  held?: SkillId | null
): Finding | undefined {
  const standing = ({ skill, strength }: Assessment) => strength + (skill === held ? LEAD : 0);
  return assessments
    .filter(({ skill, chance }) => skill === held || chance >= NAMED)
    .sort((x, y) => standing(y) - standing(x))
    .map((assessment) => findingFrom(rounds, assessment))
    .find((finding) => hasEnoughAnswers(finding) && fallsShort(finding));
}

const doubtsIn = (assessments: readonly Assessment[], weak?: Finding) =>
  assessments.filter(({ skill, chance }) => skill !== weak?.skill && chance >= DOUBTED);

/** For rounds that end with a workout. The skill that it aimed at is held until it is cleared. */
function afterWorkout(rounds: readonly RoundEvidence[]): Diagnosis {
  const assessments = assessSkills(rounds);
  const workout = rounds.at(-1)?.session;
  const aimed = assessments.find(({ skill }) => skill === workout?.skill);
  const recovered =
    aimed && workout?.status === 'finished' && hasRecovered(findingFrom(rounds, aimed), aimed)
      ? { skill: aimed.skill, sessionId: workout.id }
      : undefined;
  const weak = weakest(rounds, assessments, recovered ? undefined : aimed?.skill);
  return { weak, recovered, inDoubt: doubtsIn(assessments, weak) };
}

/** Rounds since the last workout can name a weakness, but take back nothing that it showed. */
function diagnoseRounds(rounds: readonly RoundEvidence[]): Diagnosis {
  const untilWorkout = rounds.slice(0, rounds.findLastIndex(isWorkout) + 1);
  const diagnosis = afterWorkout(untilWorkout);
  if (diagnosis.weak || untilWorkout.length === rounds.length) return diagnosis;
  const { recovered } = diagnosis;
  const assessments = assessSkills(rounds).filter(({ skill }) => skill !== recovered?.skill);
  const weak = weakest(rounds, assessments);
  return { weak, recovered, inDoubt: doubtsIn(assessments, weak) };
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
