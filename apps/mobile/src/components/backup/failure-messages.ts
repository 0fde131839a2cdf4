import { MAX_MANIFEST_BYTE_COUNT, MAX_PHOTO_BYTE_COUNT } from '@starwend/core';

import type { FailureReason } from '../../hooks/useBackupTask';
import type { IconName } from '../../theme';

interface FailureMessage {
  icon: IconName;
  title: string;
  message: string;
}

/** `unknown` also covers any reason that has no message of its own. */
export type FailureMessages = Partial<Record<FailureReason, FailureMessage>> &
  Record<'unknown', FailureMessage>;

const BYTES_PER_MEGABYTE = 1_000_000;
const SIZE_LIMITS = `A backup holds up to ${MAX_MANIFEST_BYTE_COUNT / BYTES_PER_MEGABYTE} MB of goals and notes, and photos of up to ${MAX_PHOTO_BYTE_COUNT / BYTES_PER_MEGABYTE} MB each.`;

export const backupFailureMessages: FailureMessages = {
  insufficientSpace: {
    icon: 'hard-drive',
    title: 'Not enough free space',
    message: 'This phone needs room to put the backup together. Free up some space and try again.',
  },
  tooLarge: { icon: 'file-x', title: 'Too much for one backup', message: SIZE_LIMITS },
  unknown: {
    icon: 'file-x',
    title: "Couldn't save the backup",
    message: 'The folder may be full or out of reach. Try again, or choose another folder.',
  },
};

export const restoreFailureMessages: Required<FailureMessages> = {
  damagedZip: {
    icon: 'file-x',
    title: 'This file is incomplete',
    message: 'It was cut short or damaged on its way here. Download or copy it again.',
  },
  insufficientSpace: {
    icon: 'hard-drive',
    title: 'Not enough free space',
    message: 'This phone needs more room to unpack the backup. Free up some space and try again.',
  },
  invalidData: {
    icon: 'file-x',
    title: 'This backup has invalid data',
    message: 'Its backup.json was edited or damaged. Try the original file, or an earlier backup.',
  },
  newerVersion: {
    icon: 'circle-arrow-up',
    title: 'Update Starwend first',
    message: 'A newer version of Starwend made this backup. Update the app, then restore it.',
  },
  notBackup: {
    icon: 'file-question-mark',
    title: "This isn't a Starwend backup",
    message: 'Look for a zip file whose name starts with “starwend” and a date.',
  },
  tooLarge: { icon: 'file-x', title: 'This backup is too large', message: SIZE_LIMITS },
  unsupportedZip: {
    icon: 'file-x',
    title: "Couldn't unzip this file",
    message:
      'It has a password or uses unusual compression. Zip it again as an ordinary zip file, with no password.',
  },
  unknown: {
    icon: 'file-x',
    title: "Couldn't restore the backup",
    message:
      'Check that the file is fully downloaded and this phone has free space, then try again.',
  },
};
