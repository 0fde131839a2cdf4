import { millisecondsInMinute } from 'date-fns/constants';
import { expect } from 'vitest';

import type { Operations } from './operation';
import * as core from '../../src';

const TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Europe/Berlin', 'Asia/Kathmandu'];
const REMINDER_TIMES = ['00:05', '02:30', '09:00', '23:59'];

export const deviceOperations: Operations = {
  updateSettings: ({ services, model, random }) => ({
    async run() {
      const changes = random.pickItem([
        { dailyReminderOn: random.getBoolean(0.8), dailyTime: random.pickItem(REMINDER_TIMES) },
        { checkpointReminderTime: random.pickItem(REMINDER_TIMES) },
        { soundOn: random.getBoolean(), diagnosticsOn: random.getBoolean() },
      ]);
      await core.updateSettings(services, changes);
      Object.assign(model.settings, changes);
    },
  }),

  toggleCloudConsent: ({ services, model: { settings } }) => ({
    async run() {
      settings.cloudAiConsent = !settings.cloudAiConsent;
      settings.consentAt = settings.cloudAiConsent ? core.getTimestamp(services.clock) : null;
      await core.setCloudConsent(services, settings.cloudAiConsent);
    },
  }),

  advanceTime: ({ services: { clock }, random }) => ({
    async run() {
      const minuteCount = random.getInteger(1, random.pickItem([60, 24 * 60, 30 * 24 * 60]));
      const nowMs = clock.getNow().getTime() + minuteCount * millisecondsInMinute;
      clock.setNow(new Date(nowMs).toISOString());
    },
  }),

  changeTimeZone: ({ services, random }) => ({
    run: async () => services.clock.setTimeZone(random.pickItem(TIME_ZONES)),
  }),

  createBackup: ({ services, model, backups }) => ({
    async run() {
      const { savedArchives } = services.externalFiles;
      savedArchives.clear();
      await core.createBackup(services);
      expect(savedArchives.size).toBe(1);
      savedArchives.forEach((bytes) => backups.push({ bytes, model }));
    },
  }),

  restoreBackup: ({ services, model, random, backups }) => ({
    async run() {
      if (backups.length === 0) return;
      const backup = random.pickItem(backups);
      services.externalFiles.selectedArchive = backup.bytes;

      const openedBackup = await core.openBackup(services);
      if (!openedBackup) throw new Error('openBackup returned null for a selected archive');
      const { arePreferencesRestored } = await core.restoreBackup(services, openedBackup);

      const { goals, checkpoints, entries, settings } = backup.model;
      const preferences = arePreferencesRestored ? core.preferencesSchema.parse(settings) : {};
      Object.assign(model, { goals, checkpoints, entries, drafts: [] });
      Object.assign(model.settings, preferences);
    },
  }),

  deleteAllData: ({ services, model }) => ({
    async run() {
      const installId = services.createId();
      const deleteData = () => core.deleteAllData({ ...services, createId: () => installId });
      const { executedSql } = services.connection;
      executedSql.length = 0;

      // It spans several stores, so it can fail after the rows are gone. The user then tries again.
      await deleteData().catch((error: unknown) => {
        if (!executedSql.includes('COMMIT')) throw error;
        services.faultInjector.setFault(null);
        return deleteData();
      });
      const { lastBackupAt, ...settings } = core.DEFAULT_SETTINGS;
      Object.assign(model, { goals: [], settings: { ...settings, installId } });
    },
  }),
};
