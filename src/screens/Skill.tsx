import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { Page } from '@/components/shared/Page';
import { Text } from '@/components/shared/Text';
import { SkillExample } from '@/components/skill/SkillExample';
import { useRecords } from '@/hooks/useRecords';
import { useStartRound } from '@/hooks/useStartRound';
import type { ScreenProps } from '@/navigation/routes';
import { skillLesson } from '@/services/focus/skillLesson';
import { evidenceWords, figureWords } from '@/services/focus/skillWords';
import { SKILLS } from '@/services/skills/skills';

export function Skill({ navigation, route: { params } }: ScreenProps<'Skill'>) {
  const { skill } = params;
  const { name, meaning } = SKILLS[skill];
  const { figures, finding, example, attempt } = skillLesson(useRecords().records, skill);
  const startRound = useStartRound();

  return (
    <Page
      title={name}
      onBack={navigation.goBack}
      footer={
        <Button wide label="Practise this" onPress={() => startRound({ kind: 'skill', skill })} />
      }
    >
      <Text tone="quietText">{meaning}</Text>
      <SkillExample example={example} attempt={attempt} />
      {figures.answered > 0 && (
        <Card>
          <Text preset="label" tone="accent">
            Your recent answers
          </Text>
          <Text>{finding ? evidenceWords(finding) : `${figureWords(figures)}.`}</Text>
          <Text preset="small" tone="quietText">
            Times are typical of your right answers. Mistyped keys and long pauses are left out.
          </Text>
        </Card>
      )}
      <Text preset="small" tone="quietText" centered>
        Practice is 20 tasks, starting with the simplest. It moves no level.
      </Text>
    </Page>
  );
}
