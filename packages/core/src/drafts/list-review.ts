import { createDraftCheckpoint, setCheckpoints, type DraftContext, type GoalDraft } from './draft';
import { DATE_PATTERN, parseCheckpointList, type ListItem } from './list-parser';
import { getTitleError } from './validation';
import {
  addDays,
  calendarDateSchema,
  countDaysBetween,
  isDateInRange,
  type CalendarDate,
  type DateRange,
} from '../dates';
import { MAX_CHECKPOINT_COUNT } from '../goals';
import { createTextSchema } from '../text';

export const MAX_LIST_TEXT_LENGTH = 20_000;

/** Up to this count, the lines above the checkpoint limit are flagged one by one. */
const MAX_REVIEWED_LINE_COUNT = MAX_CHECKPOINT_COUNT * 2;

const listTextSchema = createTextSchema(MAX_LIST_TEXT_LENGTH);

export interface ReviewedListItem {
  title: string;
  /** The line's own date if that is usable, or else an interpolated one. */
  dueDate: CalendarDate;
  dateStatus: 'given' | 'interpolated' | 'invalid';
  error: string | undefined;
}

/** Returns the message for a text that is empty or too long to review. */
export function getListTextError(text: string): string | undefined {
  const lengthError = listTextSchema.safeParse(text).error?.issues[0]?.message;
  if (lengthError) return lengthError;

  const lineCount = parseCheckpointList(text).length;
  if (lineCount === 0) return 'Paste or type at least one line.';
  if (lineCount > MAX_REVIEWED_LINE_COUNT) {
    return `This list has ${lineCount.toLocaleString('en-US')} lines, and a goal holds up to ${MAX_CHECKPOINT_COUNT} checkpoints.`;
  }
  return undefined;
}

function getDateError(dueDate: string | null, range: DateRange): string | undefined {
  if (dueDate === null) return undefined;
  if (!calendarDateSchema.safeParse(dueDate).success) {
    return `${dueDate} isn't on the calendar. Choose another date.`;
  }
  if (!isDateInRange(dueDate, range)) {
    return `${dueDate} is outside this goal's dates. Choose another date.`;
  }
  return undefined;
}

function getItemError({ title, dueDate }: ListItem, index: number, draft: GoalDraft) {
  if (draft.checkpoints.length + index >= MAX_CHECKPOINT_COUNT) {
    return `No room for this one. A goal holds up to ${MAX_CHECKPOINT_COUNT} checkpoints.`;
  }
  if (dueDate !== null && DATE_PATTERN.test(title)) {
    return 'This line has two dates. Take the extra one out of the title.';
  }
  return getDateError(dueDate, draft.validRange) ?? getTitleError(title);
}

/**
 * Spaces an undated item evenly between its dated neighbors. The start date precedes the first
 * item, and an undated last item is due on the target date.
 */
function interpolateDate(dates: (CalendarDate | null)[], index: number, range: DateRange) {
  let previousIndex = index;
  while (previousIndex >= 0 && !dates[previousIndex]) previousIndex -= 1;
  let nextIndex = index;
  while (nextIndex < dates.length - 1 && !dates[nextIndex]) nextIndex += 1;

  const previousDate = dates[previousIndex] ?? range.startDate;
  const gapDays = countDaysBetween(previousDate, dates[nextIndex] ?? range.targetDate);
  const offsetDays = (gapDays * (index - previousIndex)) / (nextIndex - previousIndex);
  return addDays(previousDate, Math.round(offsetDays));
}

/** Gives every item a due date, and an error if it cannot be added to `draft` as it is. */
export function reviewListItems(draft: GoalDraft, items: readonly ListItem[]): ReviewedListItem[] {
  const range = draft.validRange;
  const usableDates = items.map(({ dueDate }) => (getDateError(dueDate, range) ? null : dueDate));

  return items.map((item, index) => {
    const usableDate = usableDates[index];
    const fallbackStatus = item.dueDate === null ? 'interpolated' : 'invalid';
    return {
      title: item.title,
      dueDate: usableDate ?? interpolateDate(usableDates, index, range),
      dateStatus: usableDate ? 'given' : fallbackStatus,
      error: getItemError(item, index, draft),
    };
  });
}

/** Adds the items to the draft's checkpoints, with the due dates of `reviewListItems`. */
export function addListItems(
  draft: GoalDraft,
  items: readonly ListItem[],
  context: DraftContext,
): GoalDraft {
  const addedCheckpoints = reviewListItems(draft, items).map(({ title, dueDate }) =>
    createDraftCheckpoint({ title, dueDate, source: 'manual', hasCustomTitle: true }, context),
  );
  return setCheckpoints(draft, [...draft.checkpoints, ...addedCheckpoints]);
}
