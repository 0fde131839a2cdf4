import { useState } from 'react';

import type { PlanEdits } from '../../hooks/usePlanEdits';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { DiscardGuard } from '../ui/DiscardGuard';

export interface PlanProposalActionsProps {
  edits: PlanEdits;
  isAccepted: boolean;
  onAccept: () => void;
  onDiscard: () => void;
}

const DISCARD_TEXT = {
  title: 'Discard your edits?',
  message: 'The changes you made to this draft will be lost.',
};

export function PlanProposalActions({
  edits,
  isAccepted,
  onAccept,
  onDiscard,
}: PlanProposalActionsProps) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const acceptProps = { icon: 'check', isBusy: isAccepted, onPress: onAccept } as const;

  if (!edits.isEditing) {
    return (
      <>
        <Button label="Accept all" {...acceptProps} />
        <ButtonRow>
          <Button
            label="Edit"
            icon="pencil"
            variant="secondary"
            size="compact"
            onPress={edits.startEditing}
          />
          <Button label="Discard" variant="secondary" size="compact" onPress={onDiscard} />
        </ButtonRow>
      </>
    );
  }

  // One row leaves more of the list in view above the keyboard.
  return (
    <>
      <ButtonRow>
        <Button
          label="Cancel"
          variant="secondary"
          onPress={edits.hasChanges ? () => setIsConfirmingDiscard(true) : edits.discardEdits}
        />
        <Button label="Use this plan" disabled={edits.items.length === 0} {...acceptProps} />
      </ButtonRow>
      <DiscardGuard {...DISCARD_TEXT} hasChanges={edits.hasChanges && !isAccepted} />
      {isConfirmingDiscard && (
        <ConfirmDialog
          {...DISCARD_TEXT}
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={() => {
            setIsConfirmingDiscard(false);
            edits.discardEdits();
          }}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
