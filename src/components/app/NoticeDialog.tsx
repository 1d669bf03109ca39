import { Dialog } from '@/components/shared/Dialog';
import { SPRINT_AWAY_LIMIT_MS } from '@/services/round/awayLimit';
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
  damage: {
    title: 'Some saved data was damaged',
    message:
      'Everything that could be read was kept. A copy of the damaged part stays on this device.',
  },
};

export function NoticeDialog() {
  const notice = useTrainer((state) => state.notice);
  if (!notice) return null;
  return <Dialog {...WORDS[notice.about]} dismissLabel="OK" onDismiss={trainer().dismissNotice} />;
}
