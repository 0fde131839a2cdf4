import { useState, type PropsWithChildren } from 'react';

import { DraftStoreContext } from '../../hooks/useDraft';
import { getActiveDraftStore } from '../../lib/draft-store';
import { NotFoundState } from '../ui/NotFoundState';
import { Screen } from '../ui/Screen';

/** Gives a screen the draft of the goal form beneath it. */
export function ActiveDraftProvider({ children }: PropsWithChildren) {
  const [store] = useState(getActiveDraftStore);

  if (!store) {
    return (
      <Screen>
        <NotFoundState
          title="No goal is open"
          message="Start or edit a goal to plan its checkpoints."
        />
      </Screen>
    );
  }
  return <DraftStoreContext value={store}>{children}</DraftStoreContext>;
}
