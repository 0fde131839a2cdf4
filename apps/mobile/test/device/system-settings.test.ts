import { sendIntent } from 'expo-linking';

import { systemSettings } from '../../src/device/system-settings';

jest.mock('expo-linking');

it("opens Android's exact-alarm page with its intent", async () => {
  await systemSettings.openExactAlarmSettings();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});
