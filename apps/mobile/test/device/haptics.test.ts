import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from '../../src/device/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

describe('haptics', () => {
  it.each([
    ['selection', selectionAsync, []],
    ['light', impactAsync, ['light']],
    ['success', notificationAsync, ['success']],
  ])('plays the system effect for "%s"', async (kind, playEffect, expectedArguments) => {
    await haptics.playHaptic(kind);

    expect(playEffect).toHaveBeenCalledWith(...expectedArguments);
  });
});
