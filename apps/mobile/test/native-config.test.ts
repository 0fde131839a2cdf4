import { execSync } from 'node:child_process';
import path from 'node:path';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    cwd: path.join(__dirname, '..'),
    encoding: 'utf8',
  }),
);
const { android, ios } = config._internal.modResults;

describe('native configuration', () => {
  it('adds only the Android permissions that the app uses', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('has iOS usage strings only for the photo library and the local network', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has no iOS background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  it('has no iOS entitlement', () => {
    expect(ios.entitlements).toEqual({});
  });
});
