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

export function Practice({ navigation }: ScreenProps<'Practice'>) {
  const { records } = useRecords();
  const startRound = useStartRound();
  const { changeSettings } = trainer();
  const { practiceOp: op, practiceMode: kind, practiceLevel } = records.Settings;
  const ownLevel = op === 'mix' ? undefined : currentLevels(records.OperationLevel)[op];
  const level = ownLevel && (practiceLevel ?? ownLevel);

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
        onChoose={(practiceOp) =>
          practiceOp !== op && changeSettings({ practiceOp, practiceLevel: undefined })
        }
      />
      <Choices
        title="Level"
        options={level ? LEVEL_OPTIONS : []}
        chosen={level}
        // The learner's own level is not pinned, so that Practice follows it.
        onChoose={(choice) =>
          changeSettings({ practiceLevel: choice === ownLevel ? undefined : choice })
        }
        note={
          op !== 'mix' && level ? levelWithExample(op, level) : 'Each operation at its own level'
        }
      />
      <Choices
        title="Mode"
        options={MODE_OPTIONS}
        chosen={kind}
        onChoose={(practiceMode) => changeSettings({ practiceMode })}
      />
    </Page>
  );
}
