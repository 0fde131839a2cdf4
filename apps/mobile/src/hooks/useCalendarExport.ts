import { buildCalendarFile, getCalendarFileName, type Goal } from '@starwend/core';
import { useMutation } from '@tanstack/react-query';

import { useServices } from '../providers/services';

/** Opens the share sheet with the goal's checkpoints as an iCalendar file. */
export function useCalendarExport() {
  const { clock, externalFiles } = useServices();

  return useMutation({
    mutationFn: (goal: Goal) =>
      externalFiles.shareCalendarFile(
        getCalendarFileName(goal.title),
        buildCalendarFile(goal, clock.getNow()),
      ),
    meta: { errorMessage: "Couldn't create the calendar file. Please try again." },
  });
}
