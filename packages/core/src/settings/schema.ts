import { z } from 'zod';

import { calendarDateSchema, timeOfDaySchema, timestampSchema } from '../dates';

/** The settings that a backup carries to another phone. */
export const preferencesSchema = z.object({
  dailyReminderOn: z.boolean(),
  dailyTime: timeOfDaySchema,
  checkpointReminderTime: timeOfDaySchema,
  soundOn: z.boolean(),
  hapticsOn: z.boolean(),
  reduceMotion: z.boolean(),
});

export const settingsSchema = preferencesSchema.extend({
  cloudAiConsent: z.boolean(),
  consentAt: timestampSchema.nullable(),
  diagnosticsOn: z.boolean(),
  installId: z.string().uuid(),
  lastDiagnosticsDate: calendarDateSchema.nullable(),
  lastBackupAt: timestampSchema.nullable(),
  reminderOfferDismissed: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Omit<Settings, 'installId'> = {
  dailyReminderOn: false,
  dailyTime: '20:00',
  checkpointReminderTime: '09:00',
  soundOn: true,
  hapticsOn: true,
  reduceMotion: false,
  cloudAiConsent: false,
  consentAt: null,
  diagnosticsOn: false,
  lastDiagnosticsDate: null,
  lastBackupAt: null,
  reminderOfferDismissed: false,
};
