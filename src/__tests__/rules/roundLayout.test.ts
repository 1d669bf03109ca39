import * as fc from 'fast-check';
import { roundLayout, SLOT_EMS, TASK_EMS } from '@/services/pad/roundLayout';

test.each([
  [390, 763, { isTight: false, pad: { keyHeight: 80 }, panel: { size: 55, isOneLine: false } }],
  [320, 568, { isTight: false, pad: { keyHeight: 64 }, panel: { size: 43, isOneLine: false } }],
  [320, 496, { isTight: true, pad: { keyHeight: 64 }, panel: { size: 44, isOneLine: false } }],
  [390, 420, { isTight: true, pad: { keyHeight: 64 }, panel: { size: 32, isOneLine: true } }],
  [360, 380, { isTight: true, pad: { keyHeight: 64 }, panel: { size: 23, isOneLine: true } }],
  [360, 320, { isTight: true, pad: { keyHeight: 49 }, panel: { size: 23, isOneLine: true } }],
  [740, 360, { isTight: false, pad: { keyHeight: 64, isBesideTask: true } }],
])('in %i × %i', (width, height, layout) => {
  expect(roundLayout({ width, height })).toMatchObject(layout);
});

test('in any window the task, the answer, the correction and the pad fit, at a usable size', () => {
  const sides = {
    width: fc.integer({ min: 300, max: 900 }),
    height: fc.integer({ min: 300, max: 900 }),
  };
  fc.assert(
    fc.property(fc.record(sides), ({ width, height }) => {
      const { pad, panel } = roundLayout({ width, height });
      const padHeight = 4 * (pad.keyHeight + pad.keyGap) + pad.marginBelow;
      const [emsAcross, emsDown] = panel.isOneLine
        ? [TASK_EMS.width + SLOT_EMS.width, SLOT_EMS.height]
        : [TASK_EMS.width, TASK_EMS.height + SLOT_EMS.height];
      const above = 52 + panel.size * emsDown + panel.noteHeight;
      expect(pad.isBesideTask ? Math.max(above, padHeight) : above + padHeight).toBeLessThanOrEqual(
        height
      );
      expect(panel.size * emsAcross).toBeLessThan(pad.isBesideTask ? width / 2 : width);
      expect(panel.size).toBeGreaterThanOrEqual(22);
      expect(pad.keyHeight).toBeGreaterThanOrEqual(height >= 380 ? 64 : 44);
    }),
    { numRuns: 2000 }
  );
});
