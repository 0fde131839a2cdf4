import type { PlanItem } from '@starwend/core';
import { useState } from 'react';

export type PlanEdits = ReturnType<typeof usePlanEdits>;

/** Holds the user's changes to a proposal. The draft has none of them until the user accepts. */
export function usePlanEdits(proposedItems: PlanItem[]) {
  const [isEditing, setIsEditing] = useState(false);
  const [editedItems, setEditedItems] = useState(proposedItems);

  return {
    items: isEditing ? editedItems : proposedItems,
    setItems: setEditedItems,
    isEditing,
    hasChanges: isEditing && editedItems !== proposedItems && editedItems.length > 0,
    startEditing: () => {
      setEditedItems(proposedItems);
      setIsEditing(true);
    },
    discardEdits: () => setIsEditing(false),
  };
}
