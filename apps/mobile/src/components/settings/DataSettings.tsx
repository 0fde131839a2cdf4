import { toLocalDate } from '@starwend/core';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import { DeleteAllDataRow } from './DeleteAllDataRow';
import { useSettings } from '../../hooks/useSettings';
import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { goalColors } from '../../theme';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function DataSettings() {
  const { lastBackupAt } = useSettings();
  const { formatters, timeZone } = useDeviceCalendar();

  return (
    <ListGroup title="Your data">
      <ListRow
        title="Back up and restore"
        icon={ArchiveRestore}
        iconColor={goalColors.teal}
        value={
          lastBackupAt ? formatters.formatShortDate(toLocalDate(lastBackupAt, timeZone)) : undefined
        }
        onPress={() => router.navigate('/settings/backup')}
      />
      <DeleteAllDataRow />
    </ListGroup>
  );
}
