import { countDaysBetween, toLocalDate } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { colors, spacing } from '../../theme';
import { IconMessage, type IconMessageProps } from '../ui/IconMessage';

export interface BackupStatusProps {
  isPhoneEmpty: boolean;
}

const MAX_RECENT_AGE_DAYS = 30;

const dueIcon = { icon: 'archive', iconColor: colors.accent } as const;
const recentIcon = { icon: 'shield-check', iconColor: colors.success } as const;

const emptyMessage: IconMessageProps = {
  ...dueIcon,
  title: 'Nothing to back up yet',
  message: 'Coming from another phone?\nBring your sky with you.',
};

function useLastBackupMessage(): IconMessageProps {
  const { lastBackupAt } = useSettings();
  const { formatters, timeZone, today } = useDeviceCalendar();
  if (lastBackupAt === null) {
    return {
      ...dueIcon,
      title: 'No backup yet',
      message: 'Your sky lives only on this phone.\nA backup brings it to your next one.',
    };
  }

  const backupDate = toLocalDate(lastBackupAt, timeZone);
  const title = `Backed up ${formatters.formatRelativeDate(backupDate)}`;
  return countDaysBetween(backupDate, today) > MAX_RECENT_AGE_DAYS
    ? {
        ...dueIcon,
        title,
        message: `A new backup would add everything since ${formatters.formatShortDate(backupDate)}.`,
      }
    : { ...recentIcon, title, message: formatters.formatTimestamp(lastBackupAt) };
}

export function BackupStatus({ isPhoneEmpty }: BackupStatusProps) {
  const lastBackupMessage = useLastBackupMessage();

  return (
    <View style={styles.status}>
      <IconMessage {...(isPhoneEmpty ? emptyMessage : lastBackupMessage)} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
