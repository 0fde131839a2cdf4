import type { ListItem, PlanItem, ReviewedListItem } from '@starwend/core';
import { useCallback, type Dispatch, type SetStateAction } from 'react';

import { ListItemRow } from './ListItemRow';
import { useInputSequence } from '../../../hooks/useInputSequence';
import { colors } from '../../../theme';
import { AppText } from '../../ui/AppText';
import { ListGroup } from '../../ui/ListGroup';

export interface ListReviewProps<Item> {
  reviewedItems: ReviewedListItem[];
  setItems: Dispatch<SetStateAction<Item[]>>;
}

export function ListReview<Item extends ListItem>({
  reviewedItems,
  setItems,
}: ListReviewProps<Item>) {
  const inputSequence = useInputSequence(reviewedItems.length);
  const hasInterpolatedDate = reviewedItems.some(({ dateStatus }) => dateStatus === 'interpolated');

  const changeItem = useCallback(
    (changedIndex: number, changes: Partial<PlanItem>) =>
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
