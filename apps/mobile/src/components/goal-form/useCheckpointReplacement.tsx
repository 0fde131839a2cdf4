import {
  applyPlan,
  applyTemplate,
  countReplacedCustomTitles,
  generateDraftCheckpoints,
  getKeptCheckpoints,
  getReplacementCapacity,
  hasCustomGoalText,
  MAX_CHECKPOINT_COUNT,
  type DraftContext,
  type GoalDraft,
  type GoalTemplate,
  type PlanItem,
  type Rhythm,
} from '@starwend/core';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { formatRhythmOffer, getRhythmLimitError } from './rhythm-limit';
import { useDraftContext, useDraftStore } from '../../hooks/useDraft';
import { announceMessage } from '../../lib/announce';
import { formatCount } from '../../lib/formatters';
import { showToast } from '../../lib/toast-store';
import { ConfirmDialog, type ConfirmDialogProps } from '../ui/ConfirmDialog';

type Replacement =
  | { kind: 'generator'; rhythm?: Rhythm }
  | { kind: 'ai'; items: readonly PlanItem[] }
  | { kind: 'template'; template: GoalTemplate };

function applyReplacement(draft: GoalDraft, replacement: Replacement, context: DraftContext) {
  switch (replacement.kind) {
    case 'generator':
      return generateDraftCheckpoints({ ...draft, ...replacement.rhythm }, context);
    case 'ai':
      return applyPlan(draft, replacement.items, context);
    case 'template':
      return applyTemplate(draft, replacement.template, context);
  }
}

/** Returns the confirmation text, or `undefined` if the replacement discards no custom text. */
function describeLoss(draft: GoalDraft, { kind }: Replacement) {
  if (kind === 'template' && hasCustomGoalText(draft)) {
    return {
      title: 'Replace what you wrote?',
      message: 'The template brings its own title, destination, dates and checkpoints.',
    };
  }

  const titleCount = countReplacedCustomTitles(draft);
  if (titleCount === 0) return undefined;
  const keptNote =
    getKeptCheckpoints(draft).length > 0
      ? ' Lit checkpoints and those with journal entries stay.'
      : '';
  return {
    title: 'Replace your checkpoints?',
    message: `${formatCount(titleCount, 'named checkpoint')} will be replaced.${keptNote}`,
  };
}

/**
 * Replaces the draft's pending checkpoints, after a confirmation where one is needed, and then
 * calls `onReplaced`. Render `replacementDialog` inside the screen.
 */
export function useCheckpointReplacement(onReplaced?: () => void) {
  const store = useDraftStore();
  const context = useDraftContext();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<Omit<ConfirmDialogProps, 'onCancel'> | null>(null);

  function commitReplacement(replacement: Replacement) {
    const draft = applyReplacement(store.getState().draft, replacement, context);
    store.setState({ draft });
    setDialog(null);
    announceMessage(`Your plan now has ${formatCount(draft.checkpoints.length, 'checkpoint')}.`);

    const omittedCount =
      replacement.kind === 'ai' ? replacement.items.length - getReplacementCapacity(draft) : 0;
    if (omittedCount > 0) {
      showToast({
        message: `${formatCount(omittedCount, 'step')} didn't fit. A goal holds up to ${MAX_CHECKPOINT_COUNT} checkpoints.`,
        variant: 'error',
      });
    }
    onReplaced?.();
  }

  function confirmReplacement(replacement: Replacement) {
    const loss = describeLoss(store.getState().draft, replacement);
    const onConfirm = () => commitReplacement(replacement);
    if (loss) setDialog({ ...loss, confirmLabel: 'Replace', onConfirm });
    else onConfirm();
  }

  function replaceCheckpoints(replacement: Replacement) {
    // The second tap of a double tap can reach a screen that `onReplaced` is already closing.
    if (!navigation.isFocused()) return;
    const limitError = getRhythmLimitError(store.getState().draft, context.today);

    if (replacement.kind !== 'generator' || !limitError) {
      confirmReplacement(replacement);
    } else if (limitError.nearestRhythm) {
      setDialog({
        title: 'Try a gentler rhythm?',
        message: limitError.message,
        confirmLabel: formatRhythmOffer(limitError.nearestRhythm),
        confirmVariant: 'primary',
        onConfirm: () =>
          confirmReplacement({ kind: 'generator', rhythm: limitError.nearestRhythm }),
      });
    } else {
      showToast({ message: limitError.message, variant: 'error' });
    }
  }

  return {
    replaceCheckpoints,
    replacementDialog: dialog && <ConfirmDialog {...dialog} onCancel={() => setDialog(null)} />,
  };
}
