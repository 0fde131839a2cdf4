import {
  completeCheckpoint,
  getCompletionTones,
  revertCheckpointCompletion,
  truncateText,
  type Checkpoint,
  type Goal,
} from '@starwend/core';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useGoalMutation } from './useGoals';
import { useHaptics } from './useHaptics';
import { useTones } from './useTones';
import { completionTiming } from '../lib/completion-timing';
import { navigateToEntryEditor, navigateToGoalSummary } from '../lib/navigation';
import { dismissToast, showToast } from '../lib/toast-store';
import { useIsMotionReduced } from '../providers/MotionProvider';

/** A completion whose feedback has not ended yet. */
export interface ActiveCompletion {
  checkpoint: Checkpoint;
  /** The goal before the write, which stays on screen until the animation reaches the checkpoint. */
  previousGoal: Goal;
  phase: 'saving' | 'traveling' | 'arrived';
}

const LEADING_TONE_VOLUME = 0.3;
const FINAL_TONE_VOLUME = 1;
const { feedbackMs, endMs, toneIntervalMs } = completionTiming;

/** A longer title would make the toast tall enough to cover the checkpoint. */
const MAX_TOAST_TITLE_LENGTH = 30;

function formatToastMessage({ title }: Checkpoint): string {
  const shortTitle = truncateText(title, MAX_TOAST_TITLE_LENGTH);
  return shortTitle === title ? `“${title}” is lit` : `“${shortTitle}…” is lit`;
}

/** Completes a checkpoint of `goal`, then times the tones, the haptic and the Undo toast. */
export function useCheckpointCompletion(goal: Goal) {
  const [completion, setCompletion] = useState<ActiveCompletion | null>(null);
  const completeMutation = useGoalMutation(completeCheckpoint);
  const revertMutation = useGoalMutation(revertCheckpointCompletion);
  const isMotionReduced = useIsMotionReduced();
  const isScreenFocused = useIsFocused();
  const playHaptic = useHaptics();
  const playTone = useTones();

  function setPhase(phase: ActiveCompletion['phase']) {
    setCompletion((current) => current && { ...current, phase });
  }

  function playFeedback(checkpoint: Checkpoint) {
    setPhase('arrived');
    playHaptic('success');
    playTone(getCompletionTones(checkpoint).finalDegree, FINAL_TONE_VOLUME);
  }

  function showUndoToast(checkpoint: Checkpoint, { hasNoteAction }: { hasNoteAction: boolean }) {
    const noteAction = { label: 'Add a note', onPress: () => navigateToEntryEditor(checkpoint.id) };
    const undoAction = { label: 'Undo', onPress: () => revertMutation.mutate(checkpoint) };

    showToast({
      message: formatToastMessage(checkpoint),
      icon: 'sparkle',
      actions: hasNoteAction ? [noteAction, undoAction] : [undoAction],
    });
  }

  function finishCompletion(checkpoint: Checkpoint) {
    const isGoalComplete = goal.checkpoints.every(
      ({ id, status }) => status === 'done' || id === checkpoint.id,
    );

    setCompletion(null);
    if (isGoalComplete && isScreenFocused) navigateToGoalSummary(goal.id);
    // The summary has its own button for a note.
    showUndoToast(checkpoint, { hasNoteAction: !isGoalComplete });
  }

  const handleLeadingTone = useEffectEvent(playTone);
  const handleArrival = useEffectEvent(playFeedback);
  const handleEnd = useEffectEvent(finishCompletion);
  const animatedCheckpoint = completion?.phase === 'saving' ? undefined : completion?.checkpoint;

  useEffect(() => {
    if (!animatedCheckpoint) return;
    const { leadingDegrees } = getCompletionTones(animatedCheckpoint);
    const timers = [
      ...leadingDegrees.map((degree, index) => {
        const delayMs = feedbackMs - (leadingDegrees.length - index) * toneIntervalMs;
        return setTimeout(() => handleLeadingTone(degree, LEADING_TONE_VOLUME), delayMs);
      }),
      setTimeout(() => handleArrival(animatedCheckpoint), feedbackMs),
      setTimeout(() => handleEnd(animatedCheckpoint), endMs),
    ];
    return () => timers.forEach(clearTimeout);
  }, [animatedCheckpoint]);

  // The completion is already stored, so closing the screen mid-animation must still offer Undo.
  const handleUnmount = useEffectEvent(() => {
    if (animatedCheckpoint) showUndoToast(animatedCheckpoint, { hasNoteAction: true });
  });
  useEffect(() => () => handleUnmount(), []);

  function startCompletion(checkpoint: Checkpoint) {
    // An earlier Undo would change the goal underneath the animation.
    dismissToast();
    setCompletion({ checkpoint, previousGoal: goal, phase: 'saving' });
    completeMutation.mutate(checkpoint, {
      onError: () => setCompletion(null),
      onSuccess() {
        if (isMotionReduced) {
          playFeedback(checkpoint);
          finishCompletion(checkpoint);
        } else {
          setPhase('traveling');
        }
      },
    });
  }

  return { completion, startCompletion };
}
