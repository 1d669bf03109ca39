import { expect, test } from './learner';

for (const textScale of [1, 2]) {
  test(`at ${100 * textScale}% text on a small phone, the paywall answers in sight`, async ({
    learner,
  }) => {
    await learner.useWindow({ width: 320, height: 568 }, textScale);
    await learner.open({ subscribed: false });
    await learner.press('Subscription needed');
    await expect(learner.text('€4.99 per month')).toBeInViewport({ ratio: 1 });
    await expect(learner.button('Start free trial')).toBeInViewport({ ratio: 1 });

    const middleOf = async (name: string) => {
      const { x, width } = await learner.button(name).boundingBox();
      return Math.round(x + width / 2);
    };
    expect(await middleOf('Restore')).toBe(await middleOf('Manage subscription'));
    expect(await middleOf('Terms of use')).toBe(await middleOf('Privacy policy'));

    for (const [button, message] of Object.entries({
      Restore: 'No subscription found to restore.',
      'Manage subscription': 'The demo store has no subscription page.',
      'Start free trial': 'All set. Training is open.',
    })) {
      await learner.press(button);
      await expect(learner.id('paywall-message')).toHaveText(message);
      await expect(learner.id('paywall-message')).toBeInViewport({ ratio: 1 });
    }
  });
}
