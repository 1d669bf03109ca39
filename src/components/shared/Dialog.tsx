import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

export interface DialogProps {
  title: string;
  message: string;
  /** The safe way out, which Escape and Android's back take too. */
  dismissLabel: string;
  onDismiss(): void;
  /** The destructive choice, which takes no press until there was time to read the question. */
  confirm?: { label: string; onPress(): void };
}

const useQueue = create<Record<string, DialogProps>>(() => ({}));
const leaveQueue = (id: string) => useQueue.setState(({ [id]: _left, ...others }) => others, true);

export const useOldestDialog = () => useQueue((queue) => Object.values(queue)[0]);

/** While mounted, it has a place in the queue of dialogs that `DialogHost` shows in turn. */
export function Dialog(props: DialogProps) {
  const id = useId();
  useLayoutEffect(() => useQueue.setState({ [id]: props }), [id, props]);
  useLayoutEffect(() => () => leaveQueue(id), [id]);
  return null;
}
