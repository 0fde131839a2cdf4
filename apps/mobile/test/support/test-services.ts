import {
  updateSettings,
  type HapticKind,
  type Locale,
  type Services,
  type Settings,
  type Timestamp,
} from '@starwend/core';
import { createCoreServices } from '@starwend/core/test/core-services';
import { loadDataSet, type DataSet } from '@starwend/core/test/data-set';

import { createFakeLocalPlanner } from './fake-local-planner';
import { createFakeNotifier } from '../../dev/stand-ins/fake-notifier';

export interface TestServicesOptions extends Partial<DataSet> {
  settings?: Partial<Settings>;
  /** The default is 2025-01-01 12:00 UTC. */
  now?: Timestamp;
  timeZone?: string;
  locale?: Partial<Locale>;
  apiUrl?: string;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Returns stand-ins for every device service, with `options` already stored. */
export async function createTestServices(options: TestServicesOptions = {}) {
  const coreServices = await createCoreServices();
  const services = {
    ...coreServices,
    apiUrl: options.apiUrl ?? null,
    getLocale: () => ({
      languageTag: 'en-US',
      firstWeekday: 0,
      uses24HourClock: false,
      ...options.locale,
    }),
    haptics: { playHaptic: jest.fn<Promise<void>, [HapticKind]>().mockResolvedValue() },
    localPlanner: createFakeLocalPlanner(),
    networkStatus: { isOnline: jest.fn<Promise<boolean>, []>().mockResolvedValue(true) },
    notifier: createFakeNotifier(),
    openSqlConnection: async () => coreServices.connection,
    systemSettings: {
      openAppSettings: jest.fn<Promise<void>, []>().mockResolvedValue(),
      openExactAlarmSettings: jest.fn<Promise<void>, []>().mockResolvedValue(),
    },
    tonePlayer: {
      loadTones: async () => undefined,
      playTone: jest.fn<Promise<void>, [number, number]>().mockResolvedValue(),
    },
  } satisfies Services;

  if (options.now) services.clock.setNow(options.now);
  if (options.timeZone) services.clock.setTimeZone(options.timeZone);
  if (options.settings) await updateSettings(services, options.settings);
  if (options.goals)
    await loadDataSet(services, { goals: options.goals, entries: options.entries });
  return services;
}
