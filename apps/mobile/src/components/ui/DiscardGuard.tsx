import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

export interface DiscardGuardProps extends Pick<ConfirmDialogProps, 'title' | 'message'> {
  /** To leave after a save, render `false` first and navigate from an effect. */
  hasChanges: boolean;
}

/** Asks before a screen with changes is left, by a button, the back gesture or Android's Back. */
export function DiscardGuard({ hasChanges, ...dialogProps }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <ConfirmDialog
      {...dialogProps}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
