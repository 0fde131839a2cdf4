import { useNavigation } from 'expo-router';
import {
  StackActions,
  usePreventRemove,
  useRoute,
  type NavigationAction,
} from 'expo-router/react-navigation';
import { useState } from 'react';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

export interface DiscardGuardProps extends Pick<ConfirmDialogProps, 'title' | 'message'> {
  /** To leave after a save, render `false` first and navigate from an effect. */
  hasChanges: boolean;
  /** Called just before the screen is left. */
  onDiscard?: () => void;
}

/** Asks before a screen with changes is left, by a button, the back gesture or Android's Back. */
export function DiscardGuard({ hasChanges, onDiscard, ...dialogProps }: DiscardGuardProps) {
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    setBlockedAction(data.action);
    // A screen above this one can navigate past it, and would cover the dialog.
    if (!navigation.isFocused()) navigation.dispatch(StackActions.popTo(route.name, route.params));
  });
  if (!blockedAction) return null;

  return (
    <ConfirmDialog
      {...dialogProps}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
