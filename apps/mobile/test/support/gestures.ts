import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './render-app';

type GesturePayload = Record<string, number>;

const STATE_EVENT_NAME = 'onGestureHandlerStateChange';
const FRAME_DURATION_MS = 17;

/** Longer than any animation that follows a release without momentum. */
const SETTLE_DURATION_MS = 500;

function emitEvent(testIds: string[], eventName: string, event: GesturePayload): void {
  for (const testId of testIds) {
    const { handlerTag } = getByGestureTestId(testId);
    DeviceEventEmitter.emit(eventName, { ...event, handlerTag });
  }
}

/**
 * Sends one touch to the gestures that have `testIds`, as the native module does, with a frame
 * after each event. `fireGestureHandler` sends all of its events within one frame.
 */
export async function performGesture(
  testIds: string[],
  payloads: GesturePayload[],
  { settleDurationMs = SETTLE_DURATION_MS } = {},
): Promise<void> {
  async function emitInFrame(eventName: string, event: GesturePayload) {
    act(() => emitEvent(testIds, eventName, event));
    await advanceTime(FRAME_DURATION_MS);
  }

  const changeState = (oldState: State, state: State, payload?: GesturePayload) =>
    emitInFrame(STATE_EVENT_NAME, { ...payload, oldState, state });

  await changeState(State.UNDETERMINED, State.BEGAN, payloads[0]);
  await changeState(State.BEGAN, State.ACTIVE, payloads[0]);
  for (const payload of payloads) {
    await emitInFrame('onGestureHandlerEvent', { ...payload, state: State.ACTIVE });
  }
  await changeState(State.ACTIVE, State.END, payloads.at(-1));
  await advanceTime(settleDurationMs);
}

/** Sends a touch that ends before any scheduled callback runs, as when the JS thread is busy. */
export async function performInstantTap(testIds: string[]): Promise<void> {
  act(() => {
    emitEvent(testIds, STATE_EVENT_NAME, { oldState: State.UNDETERMINED, state: State.BEGAN });
    emitEvent(testIds, STATE_EVENT_NAME, { oldState: State.BEGAN, state: State.FAILED });
  });
  await advanceTime(SETTLE_DURATION_MS);
}
