import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '@starwend/core';
import { randomUUID } from 'expo-crypto';

import { recordCall, usePreviewState } from './preview-state';
import { browserExternalFiles } from './stand-ins/browser-external-files';
import { openBrowserFileStore } from './stand-ins/browser-file-store';
import { browserPhotoPicker } from './stand-ins/browser-photo-picker';
import { createBrowserTonePlayer } from './stand-ins/browser-tone-player';
import { openPreviewConnection } from './stand-ins/preview-connection';
import { createPreviewNotifier } from './stand-ins/preview-notifier';
import { clock, getLocale } from '../src/device/localization';
import { createFakeLocalPlanner } from '../test/support/fake-local-planner';

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;

export async function createPreviewServices() {
  const { getState } = usePreviewState;
  const { apiUrl = process.env.EXPO_PUBLIC_API_URL || null } = getState();

  return {
    apiUrl,
    clock: {
      getNow: () => new Date(getState().now ?? clock.getNow()),
      getTimeZone: () => getState().timeZone ?? clock.getTimeZone(),
    },
    createId: randomUUID,
    externalFiles: browserExternalFiles,
    fileStore: await openBrowserFileStore(),
    getLocale,
    haptics: { playHaptic: async (kind) => recordCall(`Haptic: ${kind}`) },
    keyValueStore: AsyncStorage,
    localPlanner: {
      ...createFakeLocalPlanner(),
      isAvailable: async () => getState().isLocalPlannerAvailable,
    },
    networkStatus: { isOnline: async () => getState().isOnline },
    notifier: createPreviewNotifier(),
    openSqlConnection: openPreviewConnection,
    photoPicker: browserPhotoPicker,
    systemSettings: {
      openAppSettings: async () => recordCall('Open app settings'),
      openExactAlarmSettings: async () => recordCall('Open exact-alarm settings'),
    },
    tonePlayer: createBrowserTonePlayer(),
  } satisfies DeviceServices;
}
