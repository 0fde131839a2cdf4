import { toLocalDate } from '@starwend/core';
import { router } from 'expo-router';
import { useState } from 'react';

import { DeleteAllDataDialog } from './DeleteAllDataDialog';
import { useSettings } from '../../hooks/useSettings';
import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { goalColors } from '../../theme';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function DataSettings() {
  const { lastBackupAt } = useSettings();
  const { formatters, timeZone } = useDeviceCalendar();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListGroup title="Your data">
        <ListRow
          title="Back up and restore"
          icon="archive-restore"
          iconColor={goalColors.teal}
          value={
            lastBackupAt
              ? formatters.formatShortDate(toLocalDate(lastBackupAt, timeZone))
              : undefined
          }
          onPress={() => router.navigate('/settings/backup')}
        />
        <ListRow
          title="Erase all data"
          icon="trash-2"
          trailingIcon={null}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && <DeleteAllDataDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
}
