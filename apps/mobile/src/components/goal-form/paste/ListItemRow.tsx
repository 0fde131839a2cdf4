import type { PlanItem, ReviewedListItem } from '@starwend/core';
import { memo } from 'react';

import { useDraft } from '../../../hooks/useDraft';
import type { SequencedInputProps } from '../../../hooks/useInputSequence';
import { colors, goalColors } from '../../../theme';
import { ScrollAnchor } from '../../ui/AnchoredScrollView';
import { CheckpointInputRow } from '../CheckpointInputRow';
import { DueDateButton } from '../DueDateButton';

export interface ListItemRowProps extends ReviewedListItem {
  index: number;
  inputProps: SequencedInputProps | undefined;
  onChange: (index: number, changes: Partial<PlanItem>) => void;
  onRemove: (index: number) => void;
}

export const ListItemRow = memo(function ListItemRow({
  index,
  title,
  dueDate,
  dateStatus,
  error,
  inputProps,
  onChange,
  onRemove,
}: ListItemRowProps) {
  const range = useDraft((draft) => draft.validRange);
  const goalColor = useDraft((draft) => goalColors[draft.color]);
  const dateColors = { given: goalColor, interpolated: colors.textMuted, invalid: colors.danger };

  return (
    <ScrollAnchor name={`item:${index}`}>
      <CheckpointInputRow
        position={index + 1}
        title={title}
        error={error}
        inputProps={inputProps}
        onChangeTitle={(text) => onChange(index, { title: text })}
        onRemove={() => onRemove(index)}
      >
        <DueDateButton
          position={index + 1}
          dueDate={dueDate}
          status={dateStatus}
          range={range}
          color={dateColors[dateStatus]}
          onChange={(date) => onChange(index, { dueDate: date })}
        />
      </CheckpointInputRow>
    </ScrollAnchor>
  );
});
