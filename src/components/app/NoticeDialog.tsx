import { Dialog } from '@/components/shared/Dialog';
import type { RecordType } from '@/services/records/records';
import { SPRINT_AWAY_LIMIT_MS } from '@/services/round/awayLimit';
import type { Damage } from '@/services/storage/rebuild';
import { trainer, useTrainer } from '@/store/trainerStore';

const WORDS = {
  sprintLapsed: {
    title: 'Sprint abandoned',
    message: `You were away for more than ${SPRINT_AWAY_LIMIT_MS / 1000} seconds, so it does not count.`,
  },
  workoutClosed: {
    title: 'A new day has begun',
    message: 'The unfinished workout was closed. Its answers stay in your progress.',
  },
};

const NAMES: Record<RecordType, string> = {
  OperationLevel: 'levels',
  Session: 'round summaries',
  Attempt: 'recent answers',
  DayStat: 'daily totals',
  WorkoutLog: 'workout history',
  SprintBest: 'sprint bests',
  TrickProgress: 'trick progress',
  Streak: 'streak',
  Entitlement: 'subscription status (it is checked again)',
  Settings: 'settings',
};

const listed = (lead: string, types: RecordType[]) =>
  types.length ? `${lead}: ${types.map((type) => NAMES[type]).join(', ')}.\n` : '';

const damageWords = ({ rebuilt, lost }: Damage) => ({
  title: 'Some saved data was damaged',
  message:
    listed('Partly or wholly lost', lost) +
    listed('Rebuilt as far as your history reaches', rebuilt) +
    'Everything else is as it was.',
});

export function NoticeDialog() {
  const notice = useTrainer((state) => state.notice);
  if (!notice) return null;
  const words = notice.about === 'damage' ? damageWords(notice) : WORDS[notice.about];
  return <Dialog {...words} dismissLabel="OK" onDismiss={trainer().dismissNotice} />;
}
