// Runs the two release bundles under Node, on stand-ins for the native modules.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as wait } from 'node:timers/promises';
import { solve } from '../../src/__tests__/support/arithmetic';
import { FRAME, textIn } from './fakeViews';
import { runBundle } from './runBundle';

const PATIENCE_MS = 30_000;
/** A deliberate learner's look at a screen, after which no tap is taken for a stray one. */
const LOOK_MS = 600;
const KEYS = '123456789 0';
const OFF_THE_PAD = { pageX: 0, pageY: 2 * FRAME.height };

function learnerWith({ views, errors }) {
  async function until(what: string, find) {
    for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await wait(5)) {
      assert.deepEqual(errors, []);
      const found = find();
      if (found) return found;
    }
    assert.fail(`No ${what}. The app shows: ${views.all().slice(0, 1).map(textIn)}`);
  }

  const see = (name: string) =>
    until(name, () =>
      views.all().findLast(({ props }) => [props.testID, props.accessibilityLabel].includes(name))
    );

  async function tap(name: string, spot = OFF_THE_PAD) {
    const view = await see(name);
    const finger = { ...spot, identifier: 0, target: view.tag, timestamp: performance.now() };
    views.send(view, 'topTouchStart', { ...finger, changedTouches: [finger], touches: [finger] });
    views.send(view, 'topTouchEnd', { ...finger, changedTouches: [finger], touches: [] });
  }

  function type(digit: string) {
    const cell = KEYS.indexOf(digit);
    return tap(`key-${digit}`, {
      pageX: (((cell % 3) + 0.5) * FRAME.width) / 3,
      pageY: ((Math.floor(cell / 3) + 0.5) * FRAME.height) / 4,
    });
  }

  return { until, see, tap, type };
}

for (const platform of ['ios', 'android'] as const) {
  test(`the ${platform} bundle opens Home, sells the trial and saves an answer`, async () => {
    const phone = runBundle(platform);
    const { until, see, tap, type } = learnerWith(phone);

    assert.equal(textIn(await see('workout-state')), 'not started');
    assert.equal(phone.hasReanimated(), false, 'Home must not wait for Reanimated');
    await until('Reanimated while Home is idle', phone.hasReanimated);

    await tap('Daily workout');
    await see('Start free trial');
    await wait(LOOK_MS);
    await tap('Start free trial');

    const answer = solve(textIn(await see('task-text')));
    await wait(LOOK_MS);
    for (const digit of String(answer)) await type(digit);

    const saved = await until('saved answer', () => phone.disk.get('mental-math/Attempt'));
    const attempts = JSON.parse(saved).data.map(({ typed, correct }) => ({ typed, correct }));
    assert.deepEqual(attempts, [{ typed: answer, correct: true }]);
    await until('second task', () => phone.views.all().some((view) => textIn(view) === '1/20'));
  });
}
