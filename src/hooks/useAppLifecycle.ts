import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@/services/calendar/days';
import { trainer } from '@/store/trainerStore';

export function useAppLifecycle() {
  useEffect(() => {
    void trainer().openStorage();

    // Android mounts the app again on a change of text size, and the open round lives on.
    if (!['background', 'inactive'].includes(AppState.currentState)) trainer().resumeRound();

    // Not Android's `blur`: our own dialogs cause it, and "Quit round?" must stop no clock.
    const presence = AppState.addEventListener('change', (state) =>
      state === 'active' ? trainer().appReturned() : trainer().appLeft()
    );

    // On every full minute, which finds midnight through clock and time zone changes too.
    let timer: ReturnType<typeof setTimeout>;
    function watchDate() {
      trainer().followDate();
      timer = setTimeout(watchDate, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    watchDate();

    return () => {
      trainer().suspendRound();
      presence.remove();
      clearTimeout(timer);
    };
  }, []);
}
