import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceServices } from '@starwend/core';
import { randomUUID } from 'expo-crypto';

import { externalFiles } from './external-files';
import { fileStore } from './file-store';
import { haptics } from './haptics';
import { createLocalPlanner } from './local-planner';
import { clock, getLocale } from './localization';
import { createNetworkStatus } from './network-status';
import { createNotifier } from './notifier';
import { photoPicker } from './photo-picker';
import { openSqlConnection } from './sql-connection';
import { systemSettings } from './system-settings';
import { createTonePlayer } from './tone-player';

export function createDeviceServices(): DeviceServices {
  return {
    apiUrl: process.env.EXPO_PUBLIC_API_URL || null,
    clock,
    createId: randomUUID,
    externalFiles,
    fileStore,
    getLocale,
    haptics,
    keyValueStore: AsyncStorage,
    localPlanner: createLocalPlanner(),
    networkStatus: createNetworkStatus(),
    notifier: createNotifier(),
    openSqlConnection,
    photoPicker,
    systemSettings,
    tonePlayer: createTonePlayer(),
  };
}
