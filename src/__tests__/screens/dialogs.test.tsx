import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import * as phone from '../support/phone';
import { newPhone, setClock } from '../support/storeDriver';

const { answerOnPad, launch, newSpot, press, setAppState, shows, tapElement, wait } = phone;

const NEW_DAY = 'A new day has begun';
const TITLES = ['Quit round?', 'Reset all progress?', 'Sprint abandoned', NEW_DAY];
const titlesShown = () => TITLES.filter(shows);

/** The native modal, of which a second is an error. */
const modal = () => screen.UNSAFE_queryByType('Modal');

async function open(...path) {
  newPhone({ time: '2027-01-06T23:59:00+01:00' });
  await launch();
  await press(...path);
}

afterEach(() => jest.restoreAllMocks());

test('a notice waits for the open question, and then takes its place in the same modal', async () => {
  await open('Daily workout');
  await answerOnPad();
  await press('Back', 'Quit', 'Settings', 'Reset all progress');
  const first = modal();
  await wait(16 * 60_000);
  expect([titlesShown(), modal() === first]).toEqual([['Reset all progress?'], true]);
  await press('Cancel');
  expect([titlesShown(), modal() === first]).toEqual([[NEW_DAY], true]);
  await press('OK');
  expect(modal()).toBeNull();
});

test('a notice that ends the round replaces "Quit round?" in the same modal', async () => {
  await open('Practice', '60-second sprint', 'Start', 'Back');
  const first = modal();
  await setAppState('background');
  setClock('2027-01-06T23:59:45+01:00');
  await setAppState('active');
  expect([titlesShown(), modal() === first]).toEqual([['Sprint abandoned'], true]);
  act(() => modal().props.onRequestClose());
  expect(modal()).toBeNull();
});

test.each([
  ['ios', []],
  ['android', ['Quit round?']],
])('on %s, a dialog asked for while the last is leaving shows %j at first', async (os, atFirst) => {
  jest.replaceProperty(Platform, 'OS', os);
  await open('Daily workout', 'Back', 'Keep going');
  tapElement(screen.getByRole('button', { name: 'Back' }), newSpot());
  await wait(250);
  expect(titlesShown()).toEqual(atFirst);
  await wait(100);
  expect(titlesShown()).toEqual(['Quit round?']);
});
