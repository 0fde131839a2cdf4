import { describe, expect, it } from 'vitest';

import { setCloudConsent } from './cloud-consent';
import { DEFAULT_SETTINGS } from './schema';
import { loadSettings, SETTINGS_KEY, updateSettings } from './storage';
import { createCoreServices } from '../../test/core-services';

describe('loadSettings', () => {
  it('starts with reminders, cloud AI and diagnostics off', async () => {
    expect(await loadSettings(await createCoreServices())).toMatchObject({
      dailyReminderOn: false,
      cloudAiConsent: false,
      consentAt: null,
      diagnosticsOn: false,
    });
  });

  it('creates one installId for concurrent first reads', async () => {
    const services = await createCoreServices();

    const [first, second] = await Promise.all([loadSettings(services), loadSettings(services)]);

    expect(second.installId).toBe(first.installId);
  });

  it.each([
    ['truncated JSON', (json) => json.slice(0, -10)],
    ['null', () => 'null'],
    ['an array', (json) => `[${json}]`],
    ['an impossible time', (json) => json.replace('20:00', '25:00')],
    ['a string for a boolean', (json) => json.replace('Consent":true', 'Consent":"false"')],
  ])('falls back to the defaults, without consent, for %s', async (_description, corrupt) => {
    const services = await createCoreServices();
    const settings = await setCloudConsent(services, true);
    await services.keyValueStore.setItem(SETTINGS_KEY, corrupt(JSON.stringify(settings)));

    expect(await loadSettings(services)).toMatchObject(DEFAULT_SETTINGS);
  });

  it('keeps the stored values when a newer version adds a setting', async () => {
    const services = await createCoreServices();
    const settings = await updateSettings(services, { soundOn: false });
    const olderJson = JSON.stringify({ ...settings, checkpointReminderTime: undefined });
    await services.keyValueStore.setItem(SETTINGS_KEY, olderJson);

    expect(await loadSettings(services)).toEqual(settings);
  });
});

describe('updateSettings', () => {
  it('stores both of two concurrent changes', async () => {
    const services = await createCoreServices();

    await Promise.all([
      updateSettings(services, { soundOn: false }),
      updateSettings(services, { hapticsOn: false }),
    ]);

    expect(await loadSettings(services)).toMatchObject({ soundOn: false, hapticsOn: false });
  });

  it('keeps the stored settings when a change is invalid', async () => {
    const services = await createCoreServices();
    const settings = await updateSettings(services, { soundOn: false });

    await expect(updateSettings(services, { dailyTime: '24:00' })).rejects.toThrow();

    expect(await loadSettings(services)).toEqual(settings);
  });
});
