import type { Records, Session, SprintBest } from '@/services/records/records';
import { withRow } from '@/services/records/rows';

type SprintChoice = Pick<Session, 'op' | 'level'>;

const sprintKey = ({ op, level }: SprintChoice) => `${op}|${level ?? 'own'}`;

export const bestSprint = (rows: readonly SprintBest[], choice: SprintChoice) =>
  rows.find((row) => row.key === sprintKey(choice));

export function withSprintScore(records: Records, sprint: Session, achievedAt: string): Records {
  const score = sprint.rightCount;
  if (score <= (bestSprint(records.SprintBest, sprint)?.score ?? 0)) return records;
  const best = { key: sprintKey(sprint), score, achievedAt };
  return { ...records, SprintBest: withRow(records.SprintBest, 'key', best) };
}
