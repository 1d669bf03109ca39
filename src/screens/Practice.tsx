import { useState } from 'react';
import { Button } from '@/components/shared/Button';
import { Choices } from '@/components/shared/Choices';
import { Page } from '@/components/shared/Page';
import { Text } from '@/components/shared/Text';
import { useRecords } from '@/hooks/useRecords';
import { useStartRound } from '@/hooks/useStartRound';
import type { ScreenProps } from '@/navigation/routes';
import { currentLevels } from '@/services/levels/levelRule';
import { levelWithExample } from '@/services/levels/levelWords';
import type { OperationChoice } from '@/services/records/records';
import { bestSprint } from '@/services/round/sprintBest';
import { NO_FIGURE } from '@/services/statistics/times';
import { LEVELS, OPERATIONS, type Level } from '@/services/tasks/task';
import { OPERATION_WORDS } from '@/services/tasks/taskWords';

const OPERATION_OPTIONS = [
  ...OPERATIONS.map((op) => ({ value: op, text: OPERATION_WORDS[op].name })),
  { value: 'mix', text: 'Mix' } as const,
];
const LEVEL_OPTIONS = LEVELS.map((level) => ({
  value: level,
  text: `${level}`,
  label: `Level ${level}`,
}));
const MODE_OPTIONS = [
  { value: 'practice', text: '20 tasks' },
  { value: 'sprint', text: '60-second sprint' },
] as const;

export function Practice({ navigation }: ScreenProps<'Practice'>) {
  const { records } = useRecords();
  const startRound = useStartRound();
  const [op, setOp] = useState<OperationChoice>('add');
  const [picked, setPicked] = useState<Partial<Record<OperationChoice, Level>>>({});
  const [kind, setKind] = useState<'practice' | 'sprint'>('practice');
  const level =
    op === 'mix' ? undefined : (picked[op] ?? currentLevels(records.OperationLevel)[op]);

  return (
    <Page
      title="Practice"
      onBack={navigation.goBack}
      footer={
        <>
          <Text testID="sprint-best">
            Best sprint: {bestSprint(records.SprintBest, { op, level })?.score ?? NO_FIGURE}
          </Text>
          <Button wide label="Start" onPress={() => startRound({ kind, op, level })} />
        </>
      }
    >
      <Choices title="Operation" options={OPERATION_OPTIONS} chosen={op} onChoose={setOp} />
      <Choices
        title="Level"
        options={level ? LEVEL_OPTIONS : []}
        chosen={level}
        onChoose={(choice) => setPicked({ ...picked, [op]: choice })}
        note={
          op !== 'mix' && level ? levelWithExample(op, level) : 'Each operation at its own level'
        }
      />
      <Choices title="Mode" options={MODE_OPTIONS} chosen={kind} onChoose={setKind} />
    </Page>
  );
}
