import { disk } from '../support/fakeDisk';
import * as phone from '../support/phone';
import { phoneWithSample, textOfValue } from '../support/samples';

test('the notice of damage says what was lost and what was rebuilt', async () => {
  phoneWithSample({
    Attempt: 'broken',
    Streak: 'broken',
    OperationLevel: 'broken',
    DayStat: 'broken',
  });
  await phone.launch();
  expect(
    phone.shows(
      /lost: recent answers\.\s+Rebuilt, perhaps with gaps: daily totals\.\s+Rebuilt: levels, streak\./
    )
  ).toBe(true);
});

test.each([
  ['Your progress could not be read', { Attempt: 'x'.repeat(3_000_000) }],
  ['Update the app', { Streak: textOfValue({}, 99) }],
])('"%s" shows a failed retry, and offers a fresh start that asks first', async (title, texts) => {
  phoneWithSample(texts);
  const before = new Map(disk.values);
  await phone.launch();
  await phone.press('Try again');
  expect(phone.shows('It still does not open')).toBe(true);
  await phone.press('OK', 'Start afresh', 'Cancel');
  expect([phone.shows(title), disk.values]).toEqual([true, before]);

  disk.isReadOnly = true;
  await phone.press('Start afresh', 'Delete');
  expect(phone.shows('Could not start afresh')).toBe(true);

  disk.isReadOnly = false;
  await phone.press('OK', 'Start afresh', 'Delete');
  expect(phone.textOf('workout-state')).toBe('not started');
});

test.each([
  [false, 'All progress was reset', 'not started'],
  [true, 'Could not reset', '7 of 20'],
])('with writes failing: %s, a reset says "%s"', async (isFull, result, workoutState) => {
  phoneWithSample();
  await phone.launch();
  disk.isFull = isFull;
  await phone.press('Settings', 'Reset all progress', 'Reset');
  expect(phone.shows(result)).toBe(true);
  await phone.press('OK', 'Back');
  expect(phone.textOf('workout-state')).toBe(workoutState);
});
