import { readFileSync } from 'node:fs';
import { PALETTES } from '@/theme';
import appConfig from '../../../app.config';

function luminance(hex: string) {
  const [r, g, b] = hex.match(/\w\w/g).map((byte) => {
    const share = parseInt(byte, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

const GROUNDS = ['page', 'card', 'dialog'];

describe.each(Object.entries(PALETTES))('the %s palette', (_, colors) => {
  test.each([
    [4.5, ['text', 'quietText', 'accent', 'right', 'wrong'], GROUNDS],
    [4.5, ['add', 'sub', 'mul', 'div'], GROUNDS],
    [4.5, ['onFlame'], ['flame']],
    [4.5, ['text', 'quietText', 'accent'], ['pressed', 'wrongWash']],
    [4.5, ['onFill'], ['fill', 'fillPressed']],
    [3, ['mark', 'quietMark', 'flame'], GROUNDS],
  ])('has a contrast of %d for %j on %j', (least, inks, grounds) => {
    const faint = inks.flatMap((ink) =>
      grounds.flatMap((ground) => {
        const [low, high] = [luminance(colors[ink]), luminance(colors[ground])].sort(
          (x, y) => x - y
        );
        return (high + 0.05) / (low + 0.05) < least ? [`${ink} on ${ground}`] : [];
      })
    );
    expect(faint).toEqual([]);
  });
});

test('what shows before the app starts has the page colours', () => {
  const [light, dark] = [PALETTES.light.page, PALETTES.dark.page];
  expect(appConfig.plugins).toContainEqual(['./plugins/withLaunchColors', { light, dark }]);
  expect(readFileSync('public/index.html', 'utf8')).toContain(`light-dark(${light}, ${dark})`);
});
