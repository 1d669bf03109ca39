import { targetMsOf } from '@/services/levels/levelTable';
import type { Attempt } from '@/services/records/records';
import type { SkillId } from '@/services/skills/skillIds';
import { isTrivial, skillsOf } from '@/services/skills/skills';
import { fitExpectedTime } from './expectedTime';

/** In multiples of the expected time. */
const SLOW = 2;
const LONG = 3;

/** An attempt, beside what this learner usually takes for its task. */
export interface Answer {
  attempt: Attempt;
  skills: readonly SkillId[];
  expectedMs: number;
}

export const timeRatio = ({ attempt, expectedMs }: Answer) => attempt.ms / expectedMs;

export function isSlow(answer: Answer): boolean {
  const { attempt } = answer;
  const isOverTarget = attempt.ms > targetMsOf(attempt.level);
  return attempt.correct && isOverTarget && timeRatio(answer) >= SLOW && !isTrivial(attempt);
}

const isLong = ({ attempt, expectedMs }: Answer) =>
  attempt.ms > LONG * Math.max(expectedMs, targetMsOf(attempt.level));

/** A lone long answer. If the one before or after it with the same skill is long too, it is a struggle. */
function isPause(answer: Answer, all: readonly Answer[]): boolean {
  function recursIn(skill: SkillId) {
    const alike = all.filter(({ skills }) => skills.includes(skill));
    const place = alike.indexOf(answer);
    return [alike[place - 1], alike[place + 1]].some((other) => other && isLong(other));
  }
  return isLong(answer) && !answer.skills.some(recursIn);
}

/** The attempts with their expected times, and without the pauses. */
export function readAnswers(attempts: readonly Attempt[]): Answer[] {
  const expectedMsFor = fitExpectedTime(attempts);
  const answers = attempts.map((attempt) => ({
    attempt,
    skills: skillsOf(attempt),
    expectedMs: expectedMsFor(attempt),
  }));
  return answers.filter((answer) => !isPause(answer, answers));
}
