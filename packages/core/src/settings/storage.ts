import type { Services } from '../device';
import { createTaskQueue } from '../task-queue';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from './schema';

export type SettingsServices = Pick<Services, 'createId' | 'keyValueStore'>;

export const SETTINGS_KEY = 'starwend.settings';

// The settings are one stored value, so concurrent updates would overwrite each other.
const enqueueTask = createTaskQueue();

function parseSettings(json: string): Settings | undefined {
  try {
    return settingsSchema.parse({ ...DEFAULT_SETTINGS, ...JSON.parse(json) });
  } catch {
    return undefined;
  }
}

async function writeSettings(services: SettingsServices, settings: Settings): Promise<Settings> {
  await services.keyValueStore.setItem(
    SETTINGS_KEY,
    JSON.stringify(settingsSchema.parse(settings)),
  );
  return settings;
}

async function readSettings(services: SettingsServices): Promise<Settings> {
  const json = await services.keyValueStore.getItem(SETTINGS_KEY);
  const settings = json === null ? undefined : parseSettings(json);
  return (
    settings ?? writeSettings(services, { ...DEFAULT_SETTINGS, installId: services.createId() })
  );
}

/** Missing or damaged settings are replaced by the defaults. */
export function loadSettings(services: SettingsServices): Promise<Settings> {
  return enqueueTask(() => readSettings(services));
}

export function updateSettings(
  services: SettingsServices,
  changes: Partial<Settings>,
): Promise<Settings> {
  return enqueueTask(async () =>
    writeSettings(services, { ...(await readSettings(services)), ...changes }),
  );
}
