import { fireEvent, screen } from '@testing-library/react-native';
import { monotonicMs } from '@/services/device/clock';
import { trainer } from '@/store/trainerStore';
import { solve, wrongFor } from '../support/arithmetic';
import { device } from '../support/fakeDevice';
import * as phone from '../support/phone';
import { heldAt } from '../support/pupil';
import { newPhone } from '../support/storeDriver';

const { answerOnPad, fingerOn, launch, newSpot, press, shows } = phone;
const { tap, tapBlindly, tapElement, textOf, touch, wait } = phone;

const STREAK = { current: 4, longest: 4, lastDay: '2027-01-05' };
const button = (name) => screen.getByRole('button', { name });
const has = (testID) => screen.queryByTestId(testID) !== null;
const typedAndDecided = () => [textOf('typed-answer'), trainer().round.decided];
const summariesInStack = () =>
  screen.queryAllByTestId('summary-score', { includeHiddenElements: true }).length;

async function open(...path) {
  newPhone({ records: { Streak: STREAK } });
  await launch();
  await press(...path);
}

async function answerMany(count: number, right = true) {
  for (let done = 0; done < count; done++) await answerOnPad(right);
}

/** Taps one button and, `ms` later and a little to the side, whatever `second` names by then. */
async function doubleTap(first, second, ms = 350) {
  const spot = newSpot();
  await wait(700);
  tapElement(button(first), spot);
  await wait(ms);
  tapElement(button(second), { pageX: spot.pageX + 12, pageY: spot.pageY + 9 });
  await wait(1);
}

describe('the pad ignores', () => {
  const ONE_DIGIT_ANSWERS = ['Practice', 'Division', 'Start'];

  test('a digit too many, without a tick', async () => {
    await open(...ONE_DIGIT_ANSWERS);
    await answerOnPad();
    await wait(100);
    device.calls = [];
    tapBlindly('1');
    expect([...typedAndDecided(), device.calls]).toEqual(['', 1, []]);
  });

  test('Backspace and the right digit, typed by reflex after a miss', async () => {
    await open(...ONE_DIGIT_ANSWERS);
    const answer = solve(textOf('task-text'));
    tap(String(wrongFor(answer)));
    await wait(550);
    tapBlindly('backspace');
    await wait(400);
    tapBlindly(String(answer));
    expect(typedAndDecided()).toEqual(['', 1]);
  });

  test('a touch that came down in the pause, however late it is handled', async () => {
    await open(...ONE_DIGIT_ANSWERS);
    tap(String(solve(textOf('task-text'))));
    await wait(100);
    const finger = fingerOn('7');
    await wait(50);
    await wait(1000);
    touch('touchStart', 'key-7', finger);
    expect(typedAndDecided()).toEqual(['', 1]);
  });

  test('a screen reader’s key in a task’s first moment', async () => {
    await open(...ONE_DIGIT_ANSWERS);
    fireEvent(screen.getByTestId('key-7'), 'accessibilityTap');
    expect(typedAndDecided()).toEqual(['', 0]);
  });

  test.each([
    [350, '5', 0],
    [499, '5', 0],
    [500, '5', 1],
    [350, '6', 1],
  ])(
    'the second half of a double tap on Start: %i ms later on %s decides %i',
    async (ms, key, decided) => {
      await open('Practice', 'Division');
      tapElement(button('Start'), fingerOn('5'));
      await wait(ms);
      tapBlindly(key);
      expect(trainer().round.decided).toBe(decided);
    }
  );

  test('the second half of a double tap on Keep going', async () => {
    await open(...ONE_DIGIT_ANSWERS, 'Back');
    await wait(2000);
    tapElement(button('Keep going'), fingerOn('1'));
    await wait(200);
    tapBlindly('1');
    expect(typedAndDecided()).toEqual(['', 0]);
  });

  test('every tap of a run that began on Daily workout', async () => {
    await open();
    tapElement(button('Daily workout'), fingerOn('8'));
    for (let taps = 0; taps < 4; taps++) {
      await wait(300);
      tapBlindly('8');
    }
    expect(typedAndDecided()).toEqual(['', 0]);
  });
});

test('a task is timed to the touch-down of its key, not to when that is handled', async () => {
  await open('Practice', 'Division', 'Start');
  await wait(999);
  const finger = fingerOn('7');
  await wait(400);
  touch('touchStart', 'key-7', finger);
  expect(trainer().records.Attempt[0].ms).toBe(1000);
});

describe('a summary', () => {
  async function endWithAMiss() {
    await open('Daily workout');
    await answerMany(19);
    await answerOnPad(false);
  }

  test('takes no press that began in its first 700 ms, or before them', async () => {
    await endWithAMiss();
    const shownAt = monotonicMs();
    await wait(100);
    tapElement(button('Practise these'), fingerOn('backspace'));
    fireEvent.press(button('Home'));
    await wait(1000);
    tapElement(button('Home'), newSpot(), shownAt - 150);
    tapElement(button('Home'), newSpot(), shownAt + 699);
    await wait(1);
    expect(has('summary-score')).toBe(true);
    tapElement(button('Home'), newSpot(), shownAt + 700);
    await wait(1);
    expect(has('workout-state')).toBe(true);
  });

  test('that is reopened from Home does not wait', async () => {
    await endWithAMiss();
    await press('Home', /summary/i);
    tapElement(button('Practise these'), newSpot());
    await wait(1);
    expect(has('task-text')).toBe(true);
  });

  test('is where quitting its round leads, and Back from that round’s summary', async () => {
    await endWithAMiss();
    await press('Practise these', 'Back', 'Quit');
    expect(textOf('summary-score')).toBe('19/20');
    await press('Practise these');
    await answerOnPad();
    expect([textOf('summary-score'), summariesInStack()]).toEqual(['1/1', 2]);
    await press('Back');
    expect(textOf('summary-score')).toBe('19/20');
  });

  test('leads back to where the first of several rounds began', async () => {
    await open('Tricks', /^Squares/, 'Try it');
    await answerMany(10, false);
    await press('Practise these');
    while (has('task-text')) await answerOnPad();
    await press('Back', 'Back');
    expect([shows('Try it'), summariesInStack()]).toEqual([true, 0]);
  });

  test('does not pile up, however often its rounds are gone through', async () => {
    await open('Tricks', /^Squares/, 'Try it');
    await answerMany(9);
    await answerMany(1, false);
    await press('Go again');
    await answerMany(8);
    await answerMany(2, false);
    expect(summariesInStack()).toBe(1);
    for (let again = 0; again < 2; again++) {
      await press(/^Lesson/, 'Try it');
      await answerMany(9);
      await answerMany(1, false);
      expect(summariesInStack()).toBe(2);
    }
    await press('Back');
    expect(textOf('summary-score')).toBe('8/10');
    for (let again = 0; again < 3; again++) {
      await press('Practise these');
      await answerMany(2, false);
      expect(summariesInStack()).toBe(2);
    }
  });

  test.each([true, false])(
    'takes none of a run of taps on Backspace; last answer right: %s',
    async (right) => {
      await open('Daily workout');
      await answerMany(19, false);
      const answer = solve(textOf('task-text'));
      tap(...String(right ? answer : wrongFor(answer)));
      for (let taps = 0; taps < 6; taps++) {
        await wait(350);
        if (has('summary-score')) tapElement(button('Practise these'), fingerOn('backspace'));
        else tapBlindly('backspace');
      }
      expect(has('summary-score')).toBe(true);
    }
  );

  test('that is reopened waits again after "Step by step"', async () => {
    newPhone({ records: { OperationLevel: heldAt(5).OperationLevel } });
    await launch();
    await press('Daily workout');
    await answerMany(20, false);
    await press('Home', /summary/i, 'Step by step');
    while (has('task-text')) await answerOnPad();
    tapElement(button('Practise these'), newSpot());
    await wait(1);
    expect([has('summary-score'), summariesInStack()]).toEqual([true, 1]);
  });

  test('passes no double tap on to Home', async () => {
    await endWithAMiss();
    await doubleTap('Home', 'Practice');
    expect(has('workout-state')).toBe(true);
  });
});

test('a round begun on a skill’s page leads back to it', async () => {
  await open(/^Addition/);
  const skills = () => screen.queryAllByRole('button', { name: /carr/i });
  phone.pressElement(skills()[0]);
  await wait(1);
  await press('Practise this', 'Back', 'Quit');
  expect(shows('Step by step')).toBe(true);
});

describe('a dialog', () => {
  const isIntact = () => trainer().records.Streak.current === STREAK.current;

  test.each(['Reset', 'Cancel'])('waits when a double tap lands on %s', async (choice) => {
    await open('Settings');
    await doubleTap('Reset all progress', choice, 150);
    expect([shows('Reset all progress?'), isIntact()]).toEqual([true, true]);
  });

  test('destroys nothing in its first 700 ms, by touch or by screen reader', async () => {
    await open('Settings', 'Reset all progress');
    await wait(690);
    tapElement(button('Reset'), newSpot());
    fireEvent.press(button('Reset'));
    expect(isIntact()).toBe(true);
    await wait(10);
    fireEvent.press(button('Reset'));
    await wait(1);
    expect(isIntact()).toBe(false);
  });

  test('can be dismissed at once', async () => {
    await open('Settings', 'Reset all progress');
    tapElement(button('Cancel'), newSpot());
    expect(shows('Reset all progress?')).toBe(false);
  });
});

describe('the second half of a double tap', () => {
  test('on Train again types nothing', async () => {
    await open('Daily workout');
    await answerMany(20);
    await press('Home');
    tapElement(button('Train again'), fingerOn('5'));
    await wait(350);
    tapBlindly('5');
    expect(typedAndDecided()).toEqual(['', 0]);
  });

  test('on Reset leaves its result to be read', async () => {
    await open('Settings', 'Reset all progress');
    await doubleTap('Reset', 'OK');
    expect(shows('All progress was reset')).toBe(true);
  });

  test('on Quit starts no round', async () => {
    await open('Daily workout', 'Back');
    await doubleTap('Quit', 'Daily workout');
    expect(has('task-text')).toBe(false);
  });

  test('on Daily workout, without access, orders nothing', async () => {
    newPhone({ records: { Entitlement: { status: 'none', checkedAt: '2027-01-01T00:00:00Z' } } });
    await launch();
    await doubleTap('Daily workout', 'Start free trial');
    await wait(2000);
    expect([has('paywall'), trainer().records.Entitlement.status]).toEqual([true, 'none']);
  });

  test('by a screen reader presses nothing on the next screen', async () => {
    await open();
    fireEvent.press(button('Practice'));
    await wait(300);
    fireEvent.press(button('Start'));
    await wait(200);
    expect(has('task-text')).toBe(false);
    fireEvent.press(button('Start'));
    expect(has('task-text')).toBe(true);
  });

  test('moves no switch, though a switch itself takes two quick taps', async () => {
    await open();
    const spot = newSpot();
    function flipSound() {
      const sound = screen.getByRole('switch', { name: 'Sound' });
      fireEvent(sound, 'touchStart', { nativeEvent: { ...spot, timestamp: monotonicMs() } });
      fireEvent(sound, 'valueChange', !sound.props.value);
      return trainer().records.Settings.sound;
    }
    tapElement(button('Settings'), spot);
    await wait(300);
    expect(flipSound()).toBe(true);
    await wait(500);
    expect([flipSound(), flipSound()]).toEqual([false, true]);
  });

  test('on Back goes back again', async () => {
    await open('Tricks', /^Squares/);
    await doubleTap('Back', 'Back', 150);
    expect(has('workout-state')).toBe(true);
  });
});
