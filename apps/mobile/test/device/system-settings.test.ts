import { systemSettings } from '../../src/device/system-settings';

it("opens Android's exact-alarm page with its intent", async () => {
  const sendIntent = jest.spyOn(jest.requireMock('expo-linking'), 'sendIntent').mockResolvedValue();

  await systemSettings.openExactAlarmSettings();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});
