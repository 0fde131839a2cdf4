import type { Goal, GoalProgress } from '@starwend/core';

import { colors } from '../theme';
import type { DateFormatters } from './formatters';

export interface StatusDisplay {
  label: string;
  color: string;
}

export function getStatusDisplay(
  goal: Goal,
  progress: GoalProgress,
  { formatShortDate }: DateFormatters,
): StatusDisplay {
  switch (progress.status) {
    case 'onTrack':
      return { label: 'On track', color: colors.success };
    case 'ahead':
      return { label: 'Ahead', color: colors.accent };
    case 'overdue':
      return { label: `${progress.overdueCount} overdue`, color: colors.overdue };
    case 'notStarted':
      return { label: `Starts ${formatShortDate(goal.startDate)}`, color: colors.info };
    case 'completed':
      return { label: 'Complete', color: colors.accent };
    case 'archived':
      return { label: 'Archived', color: colors.textMuted };
  }
}
