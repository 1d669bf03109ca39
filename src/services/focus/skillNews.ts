import { isWorkout, recentEvidence } from '@/services/learner/evidence';
import { currentLevels } from '@/services/levels/levelRule';
import type { Attempt, Records, Session } from '@/services/records/records';
import { attemptsIn } from '@/services/records/rows';
import type { SkillId } from '@/services/skills/skillIds';
import { SKILLS } from '@/services/skills/skills';
import { diagnose, roundsShowing, type Finding } from './diagnosis';
import { FEWEST_ANSWERS, figuresOf, newestAnswers, skillFigures } from './skillFigures';
import { figureWords } from './skillWords';

/** As few as can show a recovery, so that the figures are from after it. */
const RECOVERY_ANSWERS = 8;

export interface SkillNote {
  skill: SkillId;
  headline: string;
  sentences: string[];
}

/** What a finished round's summary says about skills. */
export interface SkillNews {
  /** After a workout, what to work on. */
  weak?: Finding;
  /** After the one workout that showed it. */
  recovered?: SkillNote;
  /** After a round on one skill. */
  practised?: SkillNote;
}

function recoveryNote(records: Records, skill: SkillId): SkillNote {
  const workouts = recentEvidence(records).filter(isWorkout);
  const { right, answered } = skillFigures(workouts, skill, { count: RECOVERY_ANSWERS });
  return {
    skill,
    headline: `You have caught up on ${SKILLS[skill].name.toLowerCase()}`,
    sentences: [
      `${right} of ${answered} right in your latest workouts. Those tasks no longer stand out.`,
    ],
  };
}

/** Only the top of the climb is compared, and only with answers of the same levels. */
function practiceNote(records: Records, session: Session, skill: SkillId): SkillNote {
  const levels = currentLevels(records.OperationLevel);
  const { firstLevel } = SKILLS[skill];
  const isAtTop = ({ op, level }: Attempt) => level === Math.max(firstLevel, levels[op]);
  const attempts = attemptsIn(records, session.id);
  const top = attempts.filter(isAtTop);
  const easier = attempts.filter((attempt) => !isAtTop(attempt));
  const { own } = newestAnswers(roundsShowing(records)(skill), skill);
  const before = figuresOf(own.filter(isAtTop));
  const sentences = [
    easier.length > 0 && `Easier tasks: ${figureWords(figuresOf(easier))}.`,
    top.length > 0 &&
      `${easier.length > 0 ? 'At your level' : 'This round'}: ${figureWords(figuresOf(top))}.`,
    before.answered >= FEWEST_ANSWERS && `Before, at your level: ${figureWords(before)}.`,
    diagnose(records).weak?.skill === skill &&
      'Your next workouts will show whether you have caught up.',
  ];
  return { skill, headline: 'How it went', sentences: sentences.filter((one) => one !== false) };
}

export function skillNews(records: Records, session: Session): SkillNews {
  if (!isWorkout({ session })) {
    return session.skill ? { practised: practiceNote(records, session, session.skill) } : {};
  }
  const { weak, recovered } = diagnose(records);
  const isNews = recovered?.sessionId === session.id;
  return { weak, recovered: isNews ? recoveryNote(records, recovered.skill) : undefined };
}
