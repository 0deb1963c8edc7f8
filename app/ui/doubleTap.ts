import type {GestureResponderEvent} from 'react-native';

const DOUBLE_TAP_MS = 400;
/** Well under a touch target, so quick taps on two neighbours both count. */
const SAME_SPOT = 28;

interface Tap {
  x: number;
  y: number;
  at: number;
  repeatable: boolean;
}

// One for the whole app: a second tap lands on whatever the first one opened.
let previous: Tap | undefined;

/** Undefined for a press by a key or a screen reader, which has no spot. */
function tapOf(
  event: GestureResponderEvent | undefined,
  repeatable: boolean,
): Tap | undefined {
  const pointer: {pageX?: number; pageY?: number; detail?: number} =
    event?.nativeEvent ?? {};
  const {pageX: x, pageY: y, detail: clicks} = pointer;
  // The event's own time, since a busy app handles it late.
  return event && x !== undefined && y !== undefined && clicks !== 0
    ? {x, y, at: event.timeStamp, repeatable}
    : undefined;
}

function isEcho(tap: Tap, first: Tap): boolean {
  return (
    Math.abs(tap.at - first.at) < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - first.x, tap.y - first.y) < SAME_SPOT &&
    !(tap.repeatable && first.repeatable)
  );
}

/**
 * Lets a burst of taps on one spot count once. The first is never delayed.
 * Controls that are `repeatable` take every tap of a burst that began on one.
 */
export function oncePerBurst(
  onPress: (event: GestureResponderEvent) => void,
  repeatable = false,
): (event: GestureResponderEvent) => void {
  return event => {
    const tap = tapOf(event, repeatable);
    if (tap && previous && isEcho(tap, previous)) {
      previous = {...tap, repeatable: false};
      return;
    }
    previous = tap;
    onPress(event);
  };
}
