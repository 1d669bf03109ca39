import { screen } from '@testing-library/react-native';
import { trainer } from '@/store/trainerStore';
import { disk } from '../support/fakeDisk';
import { launch, press, shows } from '../support/phone';
import { key, textOfValue } from '../support/samples';
import { newPhone } from '../support/storeDriver';

const levelsAt = (levels: object) =>
  Object.entries(levels).map(([op, level]) => ({ op, level, updatedAt: '2027-01-01T00:00:00Z' }));

const chosen = () =>
  screen.getAllByRole('button', { selected: true }).map(({ props }) => props.accessibilityLabel);

beforeEach(async () => {
  const OperationLevel = levelsAt({ add: 3, mul: 2, div: 4 });
  newPhone({ records: { OperationLevel, Streak: { current: 0, longest: 1 } } });
  await launch();
  await press('Practice');
});

test.each([
  [['Multiplication'], 'Level 2'],
  [['Level 5', 'Multiplication'], 'Level 5'],
  [['Level 3', 'Multiplication'], 'Level 3'],
  [['Level 4', 'Division', 'Mix', 'Multiplication'], 'Level 4'],
])('after %j Practice is at %s, now and on the next visit', async (presses, level) => {
  await press(...presses);
  expect(chosen()).toEqual(['Multiplication', level, '20 tasks']);
  expect(shows('Level (yours is 2)')).toBe(level !== 'Level 2');
  await press('Back', 'Practice');
  expect(chosen()).toEqual(['Multiplication', level, '20 tasks']);
});

test('left at the learner’s own level, Practice follows it', async () => {
  await press('Level 5', 'Level 3');
  screen.unmount();
  disk.values.set(key('OperationLevel'), textOfValue(levelsAt({ add: 4 })));
  await launch();
  await press('Practice');
  expect(chosen()).toContain('Level 4');
});

test('practice from an operation’s page leaves the remembered choices alone', async () => {
  await press('Subtraction', 'Level 6', 'Back', 'Progress', /^Division/, 'Practice');
  expect(chosen()).toEqual(['Division', 'Level 4', '20 tasks']);
  await press('Level 2', '60-second sprint', 'Start');
  expect(trainer().round).toMatchObject({
    kind: 'sprint',
    question: { task: { op: 'div', level: 2 } },
  });
  await press('Back', 'Quit', 'Back', 'Back', 'Back', 'Practice');
  expect(chosen()).toEqual(['Subtraction', 'Level 6', '20 tasks']);
});
