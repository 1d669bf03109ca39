import { LinkCard } from '@/components/shared/Card';
import { Page } from '@/components/shared/Page';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routes';
import type { TrickProgress } from '@/services/records/records';
import { TRICK_IDS } from '@/services/tasks/task';
import { writtenTask } from '@/services/tasks/taskWords';
import { lessonFor } from '@/services/tricks/lessons';
import { trickProgressOf } from '@/services/tricks/trickProgress';
import { TRICK_ROUND_LENGTH } from '@/services/tricks/trickTasks';

function standing({ mastered, bestRight, lessonSeen }: TrickProgress): string {
  if (mastered) return 'Mastered';
  if (bestRight) return `Best: ${bestRight} of ${TRICK_ROUND_LENGTH}`;
  return lessonSeen ? 'Lesson seen' : 'New';
}

export function Tricks({ navigation }: ScreenProps<'Tricks'>) {
  const { records } = useRecords();
  return (
    <Page title="Tricks" onBack={navigation.goBack}>
      {TRICK_IDS.map((trickId) => {
        const { title, example } = lessonFor(trickId);
        const progress = trickProgressOf(records.TrickProgress, trickId);
        return (
          <LinkCard
            key={trickId}
            title={title}
            detail={`${writtenTask(example)} · ${standing(progress)}`}
            badge={progress.mastered ? 'check' : undefined}
            onPress={() => navigation.navigate('Lesson', { trickId })}
            testID="trick-row"
          />
        );
      })}
    </Page>
  );
}
