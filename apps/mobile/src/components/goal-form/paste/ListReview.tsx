import type { ListItem, ReviewedListItem } from '@starwend/core';
import { useCallback, type Dispatch, type SetStateAction } from 'react';

import { ListItemRow } from './ListItemRow';
import { useInputSequence } from '../../../hooks/useInputSequence';
import { formatCount } from '../../../lib/formatters';
import { colors } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { FieldError } from '../../ui/FieldError';
import { ListGroup } from '../../ui/ListGroup';

export interface ListReviewProps {
  reviewedItems: ReviewedListItem[];
  setItems: Dispatch<SetStateAction<ListItem[]>>;
}

export function ListReview({ reviewedItems, setItems }: ListReviewProps) {
  const inputSequence = useInputSequence(reviewedItems.length);
  const errorCount = reviewedItems.filter(({ error }) => error).length;
  const hasInterpolatedDate = reviewedItems.some(({ dateStatus }) => dateStatus === 'interpolated');

  const changeItem = useCallback(
    (changedIndex: number, changes: Partial<ListItem>) =>
      setItems((items) =>
        items.map((item, index) => (index === changedIndex ? { ...item, ...changes } : item)),
      ),
    [setItems],
  );
  const removeItem = useCallback(
    (removedIndex: number) =>
      setItems((items) => items.filter((_, index) => index !== removedIndex)),
    [setItems],
  );

  return (
    <>
      <AppText color={colors.textMuted}>
        {hasInterpolatedDate && 'Lines without a date are spaced evenly and marked with ~. '}
        Tap a title or a date to change it.
      </AppText>
      {errorCount > 0 && (
        <FieldError
          message={`${formatCount(errorCount, 'line needs', 'lines need')} a look first.`}
        />
      )}
      <ListGroup>
        {reviewedItems.map((item, index) => (
          <ListItemRow
            key={index}
            {...item}
            index={index}
            inputProps={inputSequence[index]}
            onChange={changeItem}
            onRemove={removeItem}
          />
        ))}
      </ListGroup>
    </>
  );
}
