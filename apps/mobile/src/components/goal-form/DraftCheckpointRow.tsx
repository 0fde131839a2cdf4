import {
  getTitleError,
  isPlaceholderTitle,
  removeDraftCheckpoint,
  renameDraftCheckpoint,
  setDraftCheckpointDate,
} from '@starwend/core';
import { useState } from 'react';

import { CheckpointInputRow } from './CheckpointInputRow';
import { DueDateButton } from './DueDateButton';
import { useDraft, useUpdateDraft, useVisibleError } from '../../hooks/useDraft';
import type { SequencedInputProps } from '../../hooks/useInputSequence';
import { formatCount } from '../../lib/formatters';
import { useDateFormatters } from '../../providers/CalendarProvider';
import { colors, goalColors, sizes } from '../../theme';
import { ScrollAnchor } from '../ui/AnchoredScrollView';
import { AppText } from '../ui/AppText';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { DoneMarkerIcon } from '../ui/DoneMarkerIcon';

export interface DraftCheckpointRowProps {
  index: number;
  inputProps: SequencedInputProps | undefined;
}

export function DraftCheckpointRow({ index, inputProps }: DraftCheckpointRowProps) {
  const { checkpoint, range, color } = useDraft((draft) => ({
    checkpoint: draft.checkpoints[index],
    range: draft.validRange,
    color: goalColors[draft.color],
  }));
  const error = useVisibleError(checkpoint?.title ?? '', getTitleError);
  const updateDraft = useUpdateDraft();
  const { formatDate, formatShortDate } = useDateFormatters();
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  if (!checkpoint) return null;

  const { id, title, dueDate, entryIds } = checkpoint;
  const isDone = checkpoint.status === 'done';

  function removeCheckpoint() {
    updateDraft((draft) => removeDraftCheckpoint(draft, id));
  }

  function requestRemoval() {
    if (entryIds.length > 0) setIsConfirmingRemoval(true);
    else removeCheckpoint();
  }

  return (
    <ScrollAnchor name={`checkpoint:${id}`}>
      <CheckpointInputRow
        position={index + 1}
        marker={isDone ? <DoneMarkerIcon size={sizes.iconSmall} color={color} /> : undefined}
        title={title}
        error={error}
        inputProps={{
          ...inputProps,
          // Only a row that was just added mounts without a title.
          autoFocus: title === '',
          // Android selects again on the next layout, so a title that wraps could lose a keystroke.
          selectTextOnFocus: isPlaceholderTitle(title),
        }}
        onChangeTitle={(text) => updateDraft((draft) => renameDraftCheckpoint(draft, id, text))}
        onRemove={isDone ? undefined : requestRemoval}
      >
        {isDone ? (
          <AppText
            aria-label={`Lit, due ${formatDate(dueDate)}`}
            variant="smallStrong"
            color={colors.textMuted}
            align="right"
          >
            {formatShortDate(dueDate)}
          </AppText>
        ) : (
          <DueDateButton
            position={index + 1}
            dueDate={dueDate}
            range={range}
            color={color}
            onChange={(date) => updateDraft((draft) => setDraftCheckpointDate(draft, id, date))}
          />
        )}
      </CheckpointInputRow>
      {isConfirmingRemoval && (
        <ConfirmDialog
          title="Remove this checkpoint?"
          message={`It has ${formatCount(entryIds.length, 'journal entry', 'journal entries')}, which will be deleted with any photos when you save.`}
          confirmLabel="Remove"
          onConfirm={removeCheckpoint}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </ScrollAnchor>
  );
}
