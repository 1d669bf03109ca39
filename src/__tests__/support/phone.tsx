import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, View } from 'react-native';
import { Dialog } from '@/components/shared/Dialog';
import { SETTLE_MS } from '@/hooks/pressInput/presses';
import { monotonicMs } from '@/services/device/clock';
import { App } from '../../../App';
import { solve, wrongFor } from './arithmetic';
import { kill, pass, readTask } from './storeDriver';

/** Where the pad lies on the screen: cells of 100 × 80. */
const PAD = { x: 24, y: 480, width: 300, height: 320 };
const CELLS = ['1', '2', '3', '4', '5', '6', '7', '8', '9', 'skip', '0', 'backspace'];

let appStateListeners = [];

export const wait = (ms: number) => act(() => pass(ms));
const textIn = (node) => (typeof node === 'string' ? node : node.children.map(textIn).join(''));
export const textOf = (testID: string) => textIn(screen.getByTestId(testID));
export const shows = (text: string | RegExp) => screen.queryAllByText(text).length > 0;

/** Starts the whole app as a phone runs it, on what the fake device holds. */
export async function launch() {
  kill();
  appStateListeners = [];
  jest
    .mocked(View.prototype.measure)
    .mockImplementation((tell) => tell(0, 0, PAD.width, PAD.height, PAD.x, PAD.y));
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.push(listener);
    return { remove: () => (appStateListeners = appStateListeners.filter((l) => l !== listener)) };
  });
  AppState.currentState = 'active';
  render(<App />);
  await wait(1);
}

/** As Android does when it rebuilds its activity: the store lives on. */
export async function mountAgain(meanwhile = async () => {}) {
  screen.unmount();
  await meanwhile();
  render(<App />);
  await wait(1);
}

export async function setAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await wait(1);
}

/** On iOS, a dialog that is asked for just after another has closed takes a moment. */
async function waitForDialog() {
  const isAskedFor = screen.UNSAFE_queryAllByType(Dialog).length > 0;
  if (isAskedFor && !screen.UNSAFE_queryByType('Modal')) await wait(500);
}

/** Call before `launch`. Returns a function that presses Android's back. */
export function watchBackButton() {
  const handlers = new Set<() => boolean>();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return async () => {
    await act(async () => void [...handlers].reverse().some((handler) => handler()));
    await waitForDialog();
  };
}

/** Taps a button at once, with a touch that came down on `spot` at `timestamp`. */
export function tapElement(element, { pageX, pageY }, timestamp = monotonicMs()) {
  const finger = { identifier: 0, pageX, pageY, timestamp };
  fireEvent(element, 'touchStart', { nativeEvent: { ...finger, changedTouches: [finger] } });
  fireEvent.press(element);
}

let spotsUsed = 0;

/** Jest lays nothing out, so each deliberate tap gets a spot of its own, away from the pad. */
export const newSpot = () => ({ pageX: 1000 + 100 * spotsUsed++, pageY: 0 });

/** Taps as a deliberate learner does, who first reads a dialog or a summary. */
export function pressElement(element) {
  let view = element;
  while (view && view.type?.name !== 'Settling') view = view.parent;
  if (view && view.props.occasion !== null) act(() => jest.advanceTimersByTime(SETTLE_MS));
  tapElement(element, newSpot());
}

export async function press(...names: (string | RegExp)[]) {
  for (const name of names) {
    pressElement(screen.getByRole('button', { name }));
    await wait(1);
    await waitForDialog();
  }
}

export function fingerOn(key: string, identifier = 0) {
  const cell = CELLS.indexOf(key);
  const [pageX, pageY] = [PAD.x + 100 * (cell % 3) + 50, PAD.y + 80 * Math.floor(cell / 3) + 40];
  return { identifier, pageX, pageY, timestamp: monotonicMs() };
}

/** Sends touches to a view, which need not be the one under them. */
export const touch = (type: 'touchStart' | 'touchEnd', testID: string, ...changedTouches) =>
  fireEvent(screen.getByTestId(testID), type, { nativeEvent: { changedTouches } });

/** Taps keys at once, whatever is on screen. */
export function tapBlindly(...keys: string[]) {
  const target = screen.getByTestId('key-5');
  for (const finger of keys.map((key) => fingerOn(key))) {
    for (const type of ['touchStart', 'touchEnd'])
      fireEvent(target, type, { nativeEvent: { changedTouches: [finger] } });
  }
}

export function tap(...keys: string[]) {
  act(() => readTask(keys));
  tapBlindly(...keys);
}

export async function answerOnPad(right = true) {
  const answer = solve(textOf(screen.queryByTestId('step-text') ? 'step-text' : 'task-text'));
  tap(...String(right ? answer : wrongFor(answer)));
  await wait(right ? 150 : 600);
}
