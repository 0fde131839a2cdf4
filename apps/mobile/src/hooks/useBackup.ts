import {
  createBackup,
  hasActiveReminders,
  openBackup,
  restoreBackup,
  type OpenedBackup,
} from '@starwend/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useBackupTask, type BackupTask } from './useBackupTask';
import { useRequestReminderPermission } from './useReminderPermission';
import { getSettingsQueryOptions } from './useSettings';
import { reloadStoredData } from './useStoredData';
import { formatCount } from '../lib/formatters';
import { navigateHome } from '../lib/navigation';
import { showToast } from '../lib/toast-store';
import { useServices } from '../providers/services';

export function useCreateBackup(): BackupTask {
  const services = useServices();
  const queryClient = useQueryClient();

  return useBackupTask(async (options) => {
    const result = await createBackup(services, options);
    if (!result) return;

    await queryClient.invalidateQueries(getSettingsQueryOptions(services));
    showToast({
      message:
        result.missingPhotoCount === 0
          ? 'Backup saved'
          : `Backup saved. ${formatCount(result.missingPhotoCount, 'photo')} couldn't be found on this phone.`,
    });
  });
}

/** `backup` is the validated file. It stays open until `closeBackup` or unmounting. */
export function useOpenBackup() {
  const services = useServices();
  const [backup, setBackup] = useState<OpenedBackup | null>(null);
  const task = useBackupTask(async (options) => setBackup(await openBackup(services, options)));

  useEffect(() => () => void backup?.file.close(), [backup]);

  return { task, backup, closeBackup: () => setBackup(null) };
}

function hasReminders({ manifest }: OpenedBackup): boolean {
  return manifest.preferences.dailyReminderOn || manifest.goals.some(hasActiveReminders);
}

/** On success, it shows the restored goals on the home screen. */
export function useRestoreBackup(backup: OpenedBackup): BackupTask {
  const services = useServices();
  const queryClient = useQueryClient();
  const permissionRequest = useRequestReminderPermission();

  return useBackupTask(async (options) => {
    const { arePreferencesRestored } = await restoreBackup(services, backup, options);
    await reloadStoredData(queryClient);
    // A new phone has not been asked yet, and the restored reminders would stay silent.
    if (hasReminders(backup)) permissionRequest.mutate();

    navigateHome();
    showToast(
      arePreferencesRestored
        ? { message: 'Your goals and journal are restored' }
        : {
            message: "Your goals and journal are restored, but your settings couldn't be.",
            variant: 'error',
          },
    );
  });
}
