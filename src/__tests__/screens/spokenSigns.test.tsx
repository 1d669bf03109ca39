import { render, screen } from '@testing-library/react-native';
import { Group } from '@/components/shared/Group';
import { Heading, MathText, Text } from '@/components/shared/Text';
import { launch, press, pressElement, wait } from '../support/phone';
import { newPhone } from '../support/storeDriver';

/** What a screen reader says: a view's label if it has one, and otherwise its content. */
function heard(node = screen.toJSON()): string[] {
  if (typeof node === 'string') return [node];
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  return label ? [label] : (node.children ?? []).flatMap((child) => heard(child));
}

test.each([
  ['So 9 minus 4 equals 5.', () => <Text>So {9} − 4 = 5.</Text>],
  ['45 squared', () => <MathText>45²</MathText>],
  ['56 divided by 7', () => <Heading>56 ÷ 7</Heading>],
  [
    'Try 7 times 8',
    () => (
      <Text>
        Try <Text preset="strong">7 × 8</Text>
      </Text>
    ),
  ],
  ['2 plus 3', () => <Group sentence="2 + 3" />],
  ['its own label', () => <Text aria-label="its own label">2 + 3</Text>],
  ['90% right', () => <Text>90% right</Text>],
])('a screen reader says "%s"', (words, Sample) => {
  render(<Sample />);
  expect(heard()).toEqual([words]);
});

test('Practice, the tricks and their lessons give a screen reader no raw sign', async () => {
  const said = [];
  newPhone();
  await launch();
  await press('Practice');
  for (const operation of ['Subtraction', 'Multiplication', 'Division', 'Addition']) {
    await press(operation);
    said.push(...heard());
  }
  await press('Back', 'Tricks');
  for (const row of screen.getAllByTestId('trick-row')) {
    pressElement(row);
    await wait(1);
    said.push(...heard());
    await press('Back');
  }
  expect(said.filter((words) => words === 'Why it works')).toHaveLength(8);
  expect(said.filter((words) => /[+−×÷=²]/.test(words))).toEqual([]);
});
