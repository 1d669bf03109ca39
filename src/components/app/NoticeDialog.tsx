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
  Session: 'recent rounds',
  Attempt: 'recent answers',
  DayStat: 'daily totals',
  WorkoutLog: 'history of levels and pace',
  SprintBest: 'sprint bests',
  TrickProgress: 'trick progress',
  Focus: 'focus',
  NextStep: 'next step',
  UntimedLevel: 'levels passed without the clock',
  Streak: 'streak',
  Entitlement: 'subscription status (it is checked again)',
  Settings: 'settings',
};

const listed = (lead: string, types: RecordType[]) =>
  types.length ? `${lead}: ${types.map((type) => NAMES[type]).join(', ')}.\n\n` : '';

/** The others are rebuilt only as far back as single rounds are kept. */
const isRebuiltWhole = (type: RecordType) => type === 'OperationLevel' || type === 'Streak';

const damageWords = ({ rebuilt, lost }: Damage) => ({
  title: 'Some saved data was damaged',
  message:
    listed('Partly or wholly lost', lost) +
    listed(
      'Rebuilt, perhaps with gaps',
      rebuilt.filter((type) => !isRebuiltWhole(type))
    ) +
    listed('Rebuilt', rebuilt.filter(isRebuiltWhole)) +
    'Everything else was kept.',
});

export function NoticeDialog() {
  const notice = useTrainer((state) => state.notice);
  if (!notice) return null;
  const words = notice.about === 'damage' ? damageWords(notice) : WORDS[notice.about];
  return <Dialog {...words} dismissLabel="OK" onDismiss={trainer().dismissNotice} />;
}
