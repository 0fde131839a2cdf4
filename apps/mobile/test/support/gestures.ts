import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime } from './render-app';

type GesturePayload = Record<string, number>;

const FRAME_DURATION_MS = 17;

/** Longer than any animation that follows a release without momentum. */
const SETTLE_DURATION_MS = 500;

/**
 * Sends one touch to the gestures that have `testIds`, as the native module does, with a frame
 * after each event. `fireGestureHandler` sends all of its events within one frame.
 */
export async function performGesture(testIds: string[], payloads: GesturePayload[]): Promise<void> {
  const handlerTags = testIds.map((testId) => getByGestureTestId(testId).handlerTag);

  async function emitEvent(eventName: string, event: GesturePayload) {
    act(() => {
      for (const handlerTag of handlerTags)
        DeviceEventEmitter.emit(eventName, { ...event, handlerTag });
    });
    await advanceTime(FRAME_DURATION_MS);
  }

  const changeState = (oldState: State, state: State, payload?: GesturePayload) =>
    emitEvent('onGestureHandlerStateChange', { ...payload, oldState, state });

  await changeState(State.UNDETERMINED, State.BEGAN, payloads[0]);
  await changeState(State.BEGAN, State.ACTIVE, payloads[0]);
  for (const payload of payloads) {
    await emitEvent('onGestureHandlerEvent', { ...payload, state: State.ACTIVE });
  }
  await changeState(State.ACTIVE, State.END, payloads.at(-1));
  await advanceTime(SETTLE_DURATION_MS);
}
