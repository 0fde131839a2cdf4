import type { GoalTemplate } from '@starwend/core';
import { router } from 'expo-router';
import { useState } from 'react';

import { DraftTemplateGallery } from '../src/components/templates/DraftTemplateGallery';
import { TemplateGallery } from '../src/components/templates/TemplateGallery';
import { DraftStoreContext } from '../src/hooks/useDraft';
import { getActiveDraftStore } from '../src/lib/draft-store';

function openGoalForm({ id }: GoalTemplate) {
  router.navigate({ pathname: '/goals/new', params: { templateId: id } });
}

export default function TemplatesScreen() {
  const [store] = useState(getActiveDraftStore);
  const isAboveNewGoalForm = store?.getState().draft.savedGoal === null;
  if (!isAboveNewGoalForm) return <TemplateGallery onSelect={openGoalForm} />;

  return (
    <DraftStoreContext value={store}>
      <DraftTemplateGallery />
    </DraftStoreContext>
  );
}
