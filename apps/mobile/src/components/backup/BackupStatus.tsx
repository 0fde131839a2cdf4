import { toLocalDate } from '@starwend/core';
import Archive from 'lucide-react-native/icons/archive';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { colors, spacing } from '../../theme';
import { IconMessage } from '../ui/IconMessage';

export function BackupStatus() {
  const { lastBackupAt } = useSettings();
  const { formatters, timeZone } = useDeviceCalendar();

  return (
    <View style={styles.status}>
      {lastBackupAt === null ? (
        <IconMessage
          icon={Archive}
          iconColor={colors.accent}
          title="No backup yet"
          message="Your sky lives only on this phone. A backup brings it to your next one."
        />
      ) : (
        <IconMessage
          icon={ShieldCheck}
          iconColor={colors.success}
          title={`Backed up ${formatters.formatRelativeDate(toLocalDate(lastBackupAt, timeZone))}`}
          message={formatters.formatTimestamp(lastBackupAt)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
