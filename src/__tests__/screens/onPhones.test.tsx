import { act, screen } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { trainer } from '@/store/trainerStore';
import { solve, wrongFor } from '../support/arithmetic';
import { device } from '../support/fakeDevice';
import { disk } from '../support/fakeDisk';
import * as phone from '../support/phone';
import { newPhone } from '../support/storeDriver';

const { answerOnPad, fingerOn, launch, mountAgain, press, setAppState } = phone;
const { shows, tap, textOf, touch, wait } = phone;

const ONE_DIGIT_ANSWERS = ['Practice', 'Division', 'Start'];
const LONG_ANSWERS = ['Practice', 'Level 6', 'Start'];
const SPRINT = ['Practice', '60-second sprint', 'Start'];

async function open(...path) {
  newPhone();
  await launch();
  await press(...path);
}

/** Makes `Platform` answer with `facts` for one test. */
function runOn(facts: object) {
  for (const [name, value] of Object.entries(facts)) {
    const original = Object.getOwnPropertyDescriptor(Platform, name);
    undo.push(() => Object.defineProperty(Platform, name, original));
    Object.defineProperty(Platform, name, { value, configurable: true });
  }
}
const undo = [];
afterEach(() => undo.splice(0).forEach((restore) => restore()));

describe('when Android mounts the app again', () => {
  test('the round goes on with its task, its digits and its time, and the next can start', async () => {
    await open(...LONG_ANSWERS);
    await answerOnPad();
    const task = textOf('task-text');
    const [first, ...others] = String(solve(task));
    await wait(2000);
    tap(first);
    await setAppState('background');
    // The return is reported while nothing listens.
    await mountAgain(async () => (await wait(9000), setAppState('active')));
    expect(['task-text', 'typed-answer', 'round-progress'].map(textOf)).toEqual([
      task,
      first,
      '1/20',
    ]);
    await wait(1000);
    tap(...others);
    await wait(150);
    expect(disk.data('Attempt')).toMatchObject([{ correct: true }, { correct: true, ms: 3001 }]);
    await press('Back', 'Quit', 'Daily workout');
    expect(textOf('round-progress')).toBe('0/20');
  });

  test('a sprint loses no second, and one left for too long ends on Home', async () => {
    await open(...SPRINT);
    await wait(10_000);
    await mountAgain(() => wait(5000));
    expect(textOf('round-progress')).toBe('50 s');
    await setAppState('background');
    await mountAgain(async () => (await wait(31_000), setAppState('active')));
    await press('OK');
    expect(textOf('workout-state')).toBe('not started');
  });
});

test.each(['background', 'inactive'])(
  'a sprint bought while the app is %s has all its 60 s once it is seen',
  async (state) => {
    newPhone({ records: { Entitlement: { status: 'none', checkedAt: '2027-01-01T00:00:00Z' } } });
    await launch();
    await press(...SPRINT);
    await setAppState(state);
    await act(async () => void trainer().buySubscription());
    await wait(1);
    await wait(90_000);
    await setAppState('active');
    expect(textOf('round-progress')).toBe('60 s');
    await wait(59_990);
    expect(textOf('round-progress')).toBe('1 s');
  }
);

test('only a swipe from the edge goes back, and none leaves a round', async () => {
  await open(...ONE_DIGIT_ANSWERS);
  const swipes = screen.UNSAFE_getAllByType('RNSScreen').map(({ props }) => props);
  expect(swipes.map((each) => each.fullScreenSwipeEnabled)).toEqual(['false', 'false', 'false']);
  expect(swipes.at(-1).gestureEnabled).toBe(false);
});

test.each([
  [true, 44],
  [false, 0],
])('with isPad %s, Back starts %i lower, on a page and in a round', async (isPad, top) => {
  function roomAboveBack() {
    let view = screen.getByRole('button', { name: 'Back' });
    while (view.props.role !== 'main') view = view.parent;
    return StyleSheet.flatten(view.props.style).paddingTop;
  }
  runOn({ isPad });
  await open('Practice');
  expect(roomAboveBack()).toBe(top);
  await press('Start');
  expect(roomAboveBack()).toBe(top);
});

test.each([
  [{ OS: 'ios' }, ['light', 'error']],
  [{ OS: 'android', Version: 30 }, ['keyboard-tap', 'reject']],
  [{ OS: 'android', Version: 29 }, ['keyboard-tap', 'long-press']],
])('on %j, a key and a miss feel like %j', async (system, felt) => {
  await open(...ONE_DIGIT_ANSWERS);
  runOn(system);
  Object.assign(device, { calls: [], isSilent: true });
  await answerOnPad();
  await answerOnPad(false);
  expect(device.calls).toEqual(felt);
});

test('tones obey silent mode, also after one has played', async () => {
  const tones = () => device.calls.filter((call) => call === 'play').length;
  await open(...ONE_DIGIT_ANSWERS);
  await answerOnPad();
  await answerOnPad();
  expect(tones()).toBe(2);
  device.isSilent = true;
  await answerOnPad();
  expect(tones()).toBe(2);
});

test('a key’s digit, verdict and tick come with its touch-down; its tone and its save follow', async () => {
  await open(...ONE_DIGIT_ANSWERS);
  await wait(250);
  const key = String(wrongFor(solve(textOf('task-text'))));
  const saved = () => disk.data('Attempt')?.length ?? 0;
  device.calls = [];
  touch('touchStart', `key-${key}`, fingerOn(key));
  expect([textOf('typed-answer'), shows(/^Correct:/)]).toEqual([key, true]);
  expect([device.calls, saved()]).toEqual([['error'], 0]);
  await wait(50);
  expect([device.calls, saved()]).toEqual([['error', 'play'], 1]);
});

/** The names of the app's components that `change` makes React run again. */
function redrawnBy(change: () => void) {
  // A component that runs gets a new list of hooks, or was given new props.
  const inputs = () =>
    new Map(
      screen.UNSAFE_root.findAll(({ type }) => typeof type !== 'string').map((view) => [
        view,
        [view.props, view._currentFiber().memoizedState],
      ])
    );
  const before = inputs();
  change();
  return [...inputs()]
    .filter(([view, now]) => now.some((input, at) => input !== before.get(view)?.[at]))
    .map(([{ type }]) => type.displayName ?? type.name)
    .filter((name) => name !== 'View');
}

test('one digit redraws the answer and its key, no more', async () => {
  await open(...LONG_ANSWERS);
  await wait(250);
  const finger = fingerOn('7');
  expect(redrawnBy(() => touch('touchStart', 'key-7', finger))).toEqual([
    'TypedDigits',
    'KeyHighlight',
  ]);
  expect(redrawnBy(() => touch('touchEnd', 'key-7', finger))).toEqual(['KeyHighlight']);
});
