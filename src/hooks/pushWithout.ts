import { CommonActions, type NavigationState } from '@react-navigation/native';

/** The action that opens `route` and takes the `dropped` screens out of the way back. */
export const pushWithout =
  (dropped: readonly string[], route: { name: string; params?: object }) =>
  (state: NavigationState) => {
    const behind = state.routes.filter(({ name }) => !dropped.includes(name));
    return CommonActions.reset({ ...state, index: behind.length, routes: [...behind, route] });
  };
