import type { Goal } from '@starwend/core';
import { useState } from 'react';

import { DeleteGoalDialog } from './DeleteGoalDialog';
import { useCalendarExport } from '../../hooks/useCalendarExport';
import { useGoalArchive } from '../../hooks/useGoalArchive';
import { navigateToGoalDuplicate } from '../../lib/navigation';
import { colors, goalColors } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { MenuSheet, type MenuItem } from '../ui/MenuSheet';

export interface GoalMenuProps {
  goal: Goal;
}

/** The options button with the menu that it opens. */
export function GoalMenu({ goal }: GoalMenuProps) {
  const [overlay, setOverlay] = useState<'menu' | 'delete' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const calendarExport = useCalendarExport();
  const { moveToArchive, restoreFromArchive } = useGoalArchive(goal.id);

  const archiveItem: MenuItem =
    goal.status === 'archived'
      ? {
          title: 'Restore goal',
          subtitle: 'Bring it back to your sky',
          icon: 'archive-restore',
          onPress: restoreFromArchive,
        }
      : {
          title: 'Archive goal',
          subtitle: 'Set it aside and keep everything',
          icon: 'archive',
          onPress: moveToArchive,
        };

  const items: MenuItem[] = [
    {
      title: 'Duplicate goal',
      subtitle: 'Start the same plan from today',
      icon: 'copy',
      iconColor: goalColors.violet,
      onPress: () => navigateToGoalDuplicate(goal.id),
    },
    {
      title: 'Add to calendar',
      subtitle: 'Share its dates as a calendar file',
      icon: 'calendar-plus',
      iconColor: colors.info,
      onPress: () => calendarExport.mutate(goal),
    },
    archiveItem,
    {
      title: 'Delete goal',
      icon: 'trash-2',
      isDestructive: true,
      onPress: () => setOverlay('delete'),
    },
  ];

  return (
    <>
      <IconButton label="Goal options" icon="ellipsis" onPress={() => setOverlay('menu')} />
      {overlay === 'menu' && (
        <MenuSheet title="Goal options" items={items} onClose={closeOverlay} />
      )}
      {overlay === 'delete' && <DeleteGoalDialog goal={goal} onClose={closeOverlay} />}
    </>
  );
}
