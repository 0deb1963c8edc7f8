import type {GestureResponderEvent} from 'react-native';
import {oncePerBurst} from '../doubleTap';

type Press = [ms: number, nativeEvent: object, repeatable?: boolean];

const HERE = {pageX: 300, pageY: 700};
const BESIDE = {pageX: 256, pageY: 700};
let start = 0;

/** The times of the presses that count. Each is on a control of its own. */
function counted(presses: Press[]): number[] {
  start += 10_000;
  const times: number[] = [];
  for (const [ms, nativeEvent, repeatable] of presses) {
    const event = {timeStamp: start + ms, nativeEvent};
    oncePerBurst(
      () => times.push(ms),
      repeatable,
    )(event as GestureResponderEvent);
  }
  return times;
}

test('a burst on one spot counts once, though the finger wanders', () => {
  expect(
    counted([
      [0, HERE],
      [250, {pageX: 310, pageY: 690}],
      [500, HERE],
      [950, HERE],
    ]),
  ).toEqual([0, 950]);
});

test('quick taps on neighbours all count', () => {
  expect(
    counted([
      [0, HERE],
      [100, BESIDE],
      [200, HERE],
    ]),
  ).toEqual([0, 100, 200]);
});

test.each([
  ["a browser's keyboard", {pageX: 0, pageY: 0, detail: 0}],
  ["a phone's screen reader", {}],
])('%s is never held back', (_, press) => {
  expect(
    counted([
      [0, press],
      [10, press],
    ]),
  ).toEqual([0, 10]);
});

test('a repeatable control takes a run, but no spill from or to another', () => {
  expect(
    counted([
      [0, HERE, true],
      [150, HERE, true],
      [300, HERE],
    ]),
  ).toEqual([0, 150]);
  expect(
    counted([
      [0, HERE],
      [150, HERE, true],
      [300, HERE, true],
    ]),
  ).toEqual([0]);
});
