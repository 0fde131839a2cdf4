import { getTimestamp } from '../dates';
import type { Services } from '../device';
import type { Settings } from './schema';
import { updateSettings, type SettingsServices } from './storage';

/** Records consent with its time, or clears both. */
export function setCloudConsent(
  services: SettingsServices & Pick<Services, 'clock'>,
  hasConsent: boolean,
): Promise<Settings> {
  return updateSettings(services, {
    cloudAiConsent: hasConsent,
    consentAt: hasConsent ? getTimestamp(services.clock) : null,
  });
}
