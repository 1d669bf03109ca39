import { expect, levelsAt, test, type Learner } from './learner';
import { tour } from './tour';

/** What is cut off, overlaps or cannot be reached in the top layer of the screen. */
const layoutFaults = (learner: Learner) =>
  learner.page.evaluate(() => {
    const layer = [...document.querySelectorAll('main, [role=dialog]')].at(-1);
    const faults = [];

    const lines = [];
    const texts = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const text = texts.currentNode;
      if (text.parentElement.closest('[aria-live]:not([role=alert])')) continue;
      for (const word of text.textContent.matchAll(/[\p{L}\d]+/gu)) {
        const range = new Range();
        range.setStart(text, word.index);
        range.setEnd(text, word.index + word[0].length);
        const [box, ...rest] = range.getClientRects();
        if (rest.length) faults.push(`broken word: ${word[0]}`);
        if (box.left < 0 || box.right > innerWidth) faults.push(`off screen: ${word[0]}`);
        lines.push({ word: word[0], box, within: text.parentElement });
      }
    }
    const scrollerOf = (node) =>
      node && (getComputedStyle(node).overflowY === 'auto' ? node : scrollerOf(node.parentElement));
    const middleIn = (x, y) => {
      const [left, top] = [x.left + x.width / 2, x.top + x.height / 2];
      return left > y.left && left < y.right && top > y.top && top < y.bottom;
    };
    for (const one of lines) {
      const key = [...layer.querySelectorAll('[data-testid^=key-]')].find(
        (each) => !each.contains(one.within) && middleIn(one.box, each.getBoundingClientRect())
      );
      if (key) faults.push(`under the pad: ${one.word}`);
      const under = lines.find(
        (other) => other.within !== one.within && middleIn(one.box, other.box)
      );
      if (under && scrollerOf(under.within) === scrollerOf(one.within)) {
        faults.push(`overlap: ${one.word}, ${under.word}`);
      }
    }

    for (const button of layer.querySelectorAll('[role=button]')) {
      button.scrollIntoView({ block: 'center' });
      const { x, y, width, height } = button.getBoundingClientRect();
      const name = button.ariaLabel;
      if (Math.min(width, height) < 44) faults.push(`too small: ${name}`);
      if (!button.contains(document.elementFromPoint(x + width / 2, y + height / 2))) {
        faults.push(`out of reach: ${name}`);
      }
    }
    return faults;
  });

/** Starts a level 6 sprint on the last task of its range, which is the widest. */
async function startWidestSprint(learner: Learner, operation: string) {
  await learner.press('Practice', operation, 'Level 6', '60-second sprint');
  await learner.page.evaluate(() => {
    const { random } = Math;
    const first = [1 - 1e-9];
    Math.random = () => first.pop() ?? random();
  });
  await learner.press('Start');
}

const WINDOWS = {
  'a small phone': { width: 320, height: 568 },
  'a small phone with 200% text': { width: 320, height: 568, textScale: 2 },
  'a phone’s browser on its side': { width: 740, height: 360 },
  'a tablet': { width: 820, height: 1180 },
  'a laptop': { width: 1366, height: 650 },
};

for (const [name, { textScale = 1, ...size }] of Object.entries(WINDOWS)) {
  test(`every screen fits ${name}`, async ({ learner }) => {
    await learner.useWindow(size, textScale);
    await tour(learner, async (screen) => {
      expect.soft(await layoutFaults(learner), screen).toEqual([]);
    });
  });
}

test('with 200% text, a summary of 20 misses keeps its buttons in reach', async ({ learner }) => {
  await learner.useWindow({ width: 320, height: 568 }, 2);
  await learner.open({ records: { OperationLevel: levelsAt({ add: 6, sub: 6, mul: 6, div: 6 }) } });
  await learner.doWorkout(() => ({ right: false }));
  await expect(learner.id('missed-task')).toHaveCount(20);
  await expect(learner.button('Home')).toBeInViewport({ ratio: 1 });
  await expect(learner.button('Practise these')).toBeInViewport({ ratio: 1 });
  expect(await layoutFaults(learner)).toEqual([]);
});

for (const [operation, task] of Object.entries({
  Addition: '9999 + 999',
  Subtraction: '10998 − 999',
})) {
  test(`${task} fits one line at 320 × 568, whatever the text size`, async ({ learner }) => {
    await learner.useWindow({ width: 320, height: 568 }, 2);
    await learner.open();
    await startWidestSprint(learner, operation);
    await expect(learner.id('task-text')).toHaveText(task);
    const { x, height } = await learner.id('task-text').boundingBox();
    expect(x).toBeGreaterThanOrEqual(16);
    expect(height).toBeLessThan(60);
    expect(await layoutFaults(learner)).toEqual([]);
  });
}

for (const { insets, ...size } of [
  { width: 390, height: 420 },
  { width: 360, height: 380 },
  { width: 320, height: 568, insets: { top: 24, bottom: 48 } },
]) {
  test(`${size.width} × ${size.height}${insets ? ' with insets' : ''} shows task, answer and correction above keys of 64`, async ({
    learner,
    page,
    context,
  }) => {
    await learner.useWindow(size, 2);
    const devtools = await context.newCDPSession(page);
    if (insets) await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await learner.open();
    await startWidestSprint(learner, 'Subtraction');
    await learner.tap(...'8888');
    await learner.settle();

    const [back, firstKey, lastKey] = await Promise.all(
      ['Back', '1', '0'].map((name) => learner.button(name).boundingBox())
    );
    for (const part of [
      learner.id('task-text'),
      learner.id('typed-answer'),
      learner.text('Correct:'),
    ]) {
      const { y, height } = await part.boundingBox();
      expect(y).toBeGreaterThanOrEqual(back.y + back.height);
      expect(y + height).toBeLessThanOrEqual(firstKey.y);
    }
    expect(back.y).toBeGreaterThanOrEqual(insets?.top ?? 0);
    expect(lastKey.y + lastKey.height).toBeLessThanOrEqual(size.height - (insets?.bottom ?? 0));
    expect(firstKey.height).toBe(64);
    expect(await layoutFaults(learner)).toEqual([]);
  });
}
