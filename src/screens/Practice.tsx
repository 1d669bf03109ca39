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
import { NO_FIGURE } from '@/services/numbers/numberWords';
import { bestSprint } from '@/services/progress/sprintBest';
import { LEVELS, OPERATIONS } from '@/services/tasks/task';
import { OPERATION_WORDS } from '@/services/tasks/taskWords';
import { trainer } from '@/store/trainerStore';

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

export function Practice({ navigation, route: { params } }: ScreenProps<'Practice'>) {
  const { records } = useRecords();
  const startRound = useStartRound();
  const { practiceOp, practiceMode, practiceLevel } = records.Settings;
  const [picked, setPicked] = useState({
    op: params?.op ?? practiceOp,
    level: params ? undefined : practiceLevel,
    kind: practiceMode,
  });
  const ownLevels = { ...currentLevels(records.OperationLevel), mix: undefined };
  const { op, kind } = picked;
  const level = ownLevels[op] && (picked.level ?? ownLevels[op]);

  function pick(change: Partial<typeof picked>) {
    const next = { ...picked, ...change };
    setPicked(next);
    if (params) return;
    trainer().changeSettings({
      practiceOp: next.op,
      practiceMode: next.kind,
      // The learner's own level is not remembered, so that Practice follows it.
      practiceLevel: next.level === ownLevels[next.op] ? undefined : next.level,
    });
  }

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
      <Choices
        title="Operation"
        options={OPERATION_OPTIONS}
        chosen={op}
        onChoose={(op) => pick({ op })}
      />
      <Choices
        title={level === ownLevels[op] ? 'Level' : `Level (yours is ${ownLevels[op]})`}
        options={level ? LEVEL_OPTIONS : []}
        chosen={level}
        onChoose={(level) => pick({ level })}
        note={
          op !== 'mix' && level ? levelWithExample(op, level) : 'Each operation at its own level'
        }
      />
      <Choices
        title="Mode"
        options={MODE_OPTIONS}
        chosen={kind}
        onChoose={(kind) => pick({ kind })}
      />
    </Page>
  );
}
