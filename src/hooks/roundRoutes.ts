import { CommonActions, type NavigationState } from '@react-navigation/native';
import type { Records } from '@/services/records/records';
import { kindOf, ROUND_RULES } from '@/services/records/roundKinds';
import { findSession } from '@/services/records/rows';
import type { Round } from '@/services/round/roundMachine';

interface StackedScreen {
  name: string;
  params?: { sessionId?: string; afterRound?: string };
}

const restacked =
  (change: (screens: readonly StackedScreen[]) => StackedScreen[]) => (state: NavigationState) => {
    const routes = change(state.routes);
    return CommonActions.reset({ ...state, index: routes.length - 1, routes });
  };

/** A round takes the Paywall's place, so that leaving it does not lead back there. */
export const intoRound = restacked((screens) => [
  ...screens.filter(({ name }) => name !== 'Paywall'),
  { name: 'Round' },
]);

/**
 * Back from a new summary leads to the one that its round was begun from, past any lesson. Going
 * round again replaces the last summary of that kind, so the stack does not grow.
 */
export const outOfRound = ({ kind, sessionId }: Round, records: Records) =>
  restacked((all) => {
    const screens = all.filter(({ name }) => name !== 'Round');
    const origin = screens.at(-1);
    if (origin && ROUND_RULES[kind].leadsBack) {
      return [
        ...screens.slice(0, -1),
        { ...origin, params: { ...origin.params, afterRound: sessionId } },
      ];
    }

    const summaries = screens.filter(({ name }) => name === 'Summary');
    const replaced = summaries.findLast((summary) => {
      const session = findSession(records, summary.params?.sessionId ?? '');
      // The first summary stays, unless its own "Go again" was pressed.
      return (
        session && kindOf(session) === kind && (summary !== summaries[0] || summary === origin)
      );
    });
    const end = screens.findLastIndex(({ name }) => name === 'Summary') + 1 || screens.length;
    return [
      ...screens.slice(0, end).filter((screen) => screen !== replaced),
      { name: 'Summary', params: { sessionId, afterRound: sessionId } },
    ];
  });
