import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { GUTTER, TouchChart } from '@/components/charts/TouchChart';
import { Button } from '@/components/shared/Button';
import { monotonicMs } from '@/services/device/clock';
import * as phone from '../support/phone';
import { newPhone } from '../support/storeDriver';

const { launch, newSpot, press, textOf, wait } = phone;

const button = (name) => screen.getByRole('button', { name });

async function open(...path) {
  newPhone();
  await launch();
  await press(...path);
}

test('each switch has its label in the prop that reaches the native view', async () => {
  await open('Settings');
  const labels = screen.getAllByRole('switch').map(({ props }) => props.accessibilityLabel);
  expect(labels).toEqual(['Sound', 'Haptics']);
});

describe('VoiceOver’s double tap', () => {
  const activate = (name) => act(() => void button(name).props.onAccessibilityTap());

  test('is no touch, so a finger may follow it on the same spot', async () => {
    await open();
    const spot = newSpot();
    // A touch that slid off the button, and pressed nothing.
    fireEvent(button('Practice'), 'touchStart', {
      nativeEvent: { ...spot, timestamp: monotonicMs() },
    });
    activate('Practice');
    await wait(300);
    phone.tapElement(button('Start'), spot);
    expect(textOf('round-progress')).toBe('0/20');
  });

  test('destroys nothing before the question could be heard', async () => {
    await open('Settings', 'Reset all progress');
    activate('Reset');
    await wait(700);
    expect(phone.shows('Reset all progress?')).toBe(true);
    activate('Reset');
    await wait(1);
    expect(phone.shows('All progress was reset')).toBe(true);
  });

  test('does nothing on a disabled button', () => {
    const onPress = jest.fn();
    render(<Button label="Subscribe" disabled onPress={onPress} />);
    activate('Subscribe');
    expect(onPress).not.toHaveBeenCalled();
  });
});

test('Android’s keyboard reaches every key of the pad, and its click types', async () => {
  await open('Practice', 'Level 6', '60-second sprint', 'Start');
  await wait(1000);
  const keys = screen.getAllByTestId(/^key-/);
  expect(keys.map(({ props }) => props.focusable)).toEqual(Array(12).fill(true));
  fireEvent(screen.getByTestId('key-7'), 'click');
  expect(textOf('typed-answer')).toBe('7');
});

describe('a chart', () => {
  const LEFT = 40;
  const COLUMN = 20;

  function drawChart() {
    const onChoose = jest.fn();
    const readings = [0, 1, 2, 3].map((slot) => ({ slot, sentence: `Column ${slot}` }));
    const layout = { width: GUTTER + 4 * COLUMN + 1, height: 100 };
    View.prototype.getBoundingClientRect = () => ({ left: LEFT });
    render(
      <TouchChart height={100} slots={4} readings={readings} onChoose={onChoose}>
        {() => null}
      </TouchChart>
    );
    fireEvent(screen.root, 'layout', { nativeEvent: { layout } });
    return { chart: screen.root.props, chosen: () => onChoose.mock.calls.flat() };
  }

  // A phone gives `locationX` within the column that was hit.
  const over = (slot: number, pageY = 250) => ({
    nativeEvent: { pageX: LEFT + GUTTER + (slot + 0.5) * COLUMN, pageY, locationX: COLUMN / 2 },
  });

  test('lets TalkBack’s exploring finger through to its columns', () => {
    drawChart();
    for (let view = screen.getByLabelText('Column 2'); view; view = view.parent) {
      const { pointerEvents, style } = view.props;
      expect(pointerEvents ?? StyleSheet.flatten(style)?.pointerEvents).toBeUndefined();
    }
  });

  test('follows a sideways drag, and keeps it from Android’s scroll view', () => {
    const { chart, chosen } = drawChart();
    chart.onStartShouldSetResponderCapture(over(1));
    expect(chart.onMoveShouldSetResponder(over(1.3, 252))).toBe(true);
    expect(chart.onResponderGrant(over(1.3, 252))).toBe(true);
    chart.onResponderMove(over(3, 330));
    expect(chosen()).toEqual([1, 3]);
  });

  test('leaves an upright drag to the page', () => {
    const { chart } = drawChart();
    expect([
      chart.onStartShouldSetResponderCapture(over(1)),
      chart.onMoveShouldSetResponder(over(1.1, 251)),
      chart.onMoveShouldSetResponder(over(1.3, 257)),
    ]).toEqual([false, false, false]);
  });
});
