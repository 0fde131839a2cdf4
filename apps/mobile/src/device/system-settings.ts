import type { SystemSettings } from '@starwend/core';
import { openSettings, sendIntent } from 'expo-linking';

export const systemSettings: SystemSettings = {
  openAppSettings: () => openSettings(),
  openExactAlarmSettings: () => sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM'),
};
