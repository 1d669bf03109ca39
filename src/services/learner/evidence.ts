import { isKeySlip } from '@/services/coaching/slips';
import { targetMsOf } from '@/services/levels/levelTable';
import type { Attempt, Records, Session } from '@/services/records/records';
import { rulesOf } from '@/services/records/roundKinds';
import type { SkillId } from '@/services/skills/skillIds';
import { skillsOf } from '@/services/skills/skills';
import { effortOf } from '@/services/tasks/effort';
import type { Operation } from '@/services/tasks/task';

/** How far back each operation is read. Trimming keeps this much, so it changes no finding. */
export const READ_PER_OPERATION = { answers: 200, workoutAnswers: 150 } as const;

const SHORTEST_PAUSE_MS = 15_000;
const PAUSE_IN_TARGETS = 3;

/** An attempt that says something about the learner's arithmetic. */
export interface Answer {
  attempt: Attempt;
  effort: number;
  skills: readonly SkillId[];
}

/** What one round shows. */
export interface RoundEvidence {
  session: Session;
  answers: Answer[];
}

const isPause = ({ ms, level }: Attempt) =>
  ms > Math.max(SHORTEST_PAUSE_MS, PAUSE_IN_TARGETS * targetMsOf(level));

const isSlipOfThumb = (attempt: Attempt) =>
  !attempt.correct && typeof attempt.typed === 'number' && isKeySlip(attempt, attempt.typed);

// Attempts never change, so each is read once.
const answersRead = new WeakMap<Attempt, Answer | null>();

function answerOf(attempt: Attempt): Answer | null {
  let answer = answersRead.get(attempt);
  if (answer === undefined) {
    const saysNothing = isPause(attempt) || isSlipOfThumb(attempt);
    answer = saysNothing ? null : { attempt, effort: effortOf(attempt), skills: skillsOf(attempt) };
    answersRead.set(attempt, answer);
  }
  return answer;
}

export const isWorkout = ({ session }: Pick<RoundEvidence, 'session'>) =>
  !!rulesOf(session).isWorkout;

/** Any round but a workout may yet be quit, and then never counts. */
const isUnrehearsed = (session: Session) =>
  rulesOf(session).testsLearner && (isWorkout({ session }) || session.status !== 'active');

/** The recent rounds that test the learner, in the order of their last answers. */
export function recentEvidence({ Attempt, Session }: Records): RoundEvidence[] {
  const sessions = new Map(Session.map((session) => [session.id, session]));
  const noneYet = (): Record<Operation, number> => ({ add: 0, sub: 0, mul: 0, div: 0 });
  const [answers, workoutAnswers] = [noneYet(), noneYet()];
  const rounds = new Map<Session, Answer[]>();
  for (const attempt of [...Attempt].reverse()) {
    if (attempt.skipped) continue;
    const session = sessions.get(attempt.sessionId);
    const isRecent = answers[attempt.op]++ < READ_PER_OPERATION.answers;
    if (!session || !isUnrehearsed(session)) continue;
    const isRead = isWorkout({ session })
      ? workoutAnswers[attempt.op]++ < READ_PER_OPERATION.workoutAnswers
      : isRecent;
    if (!isRead) continue;
    if (!rounds.has(session)) rounds.set(session, []);
    const answer = answerOf(attempt);
    if (answer) rounds.get(session)?.push(answer);
  }
  return [...rounds]
    .map(([session, newestFirst]) => ({ session, answers: newestFirst.reverse() }))
    .reverse();
}

/** Works something out from a round's answers, and again only when they change. */
export function oncePerRound<T>(compute: (answers: readonly Answer[]) => T) {
  const known = new WeakMap<Session, { from: readonly Answer[]; value: T }>();
  return ({ session, answers }: RoundEvidence): T => {
    let entry = known.get(session);
    if (
      entry?.from.length !== answers.length ||
      entry.from.some((one, at) => one !== answers[at])
    ) {
      entry = { from: answers, value: compute(answers) };
      known.set(session, entry);
    }
    return entry.value;
  };
}
