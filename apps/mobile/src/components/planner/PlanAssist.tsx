import { getTitleError, type PlanRequest } from '@starwend/core';
import { useRef } from 'react';

import { CloudConsentSheet } from './CloudConsentSheet';
import { CloudRequestSheet } from './CloudRequestSheet';
import { PlanFailure } from './PlanFailure';
import { PlannerChoices } from './PlannerChoices';
import { PlanProgress } from './PlanProgress';
import { PlanProposal } from './PlanProposal';
import { PlanProposalActions } from './PlanProposalActions';
import { useDraft } from '../../hooks/useDraft';
import { usePlanEdits } from '../../hooks/usePlanEdits';
import { usePlanFlow } from '../../hooks/usePlanFlow';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useSettings } from '../../hooks/useSettings';
import { useCheckpointReplacement } from '../goal-form/useCheckpointReplacement';
import type { AnchoredScrollViewHandle } from '../ui/AnchoredScrollView';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';

export interface PlanAssistProps {
  request: PlanRequest;
}

export function PlanAssist({ request }: PlanAssistProps) {
  const { cloudAiConsent } = useSettings();
  const color = useDraft((draft) => draft.color);
  const flow = usePlanFlow(request);
  const edits = usePlanEdits(flow.items);
  const scrollViewRef = useRef<AnchoredScrollViewHandle>(null);
  const { isExiting, exitScreen } = useScreenExit();
  const { replaceCheckpoints, replacementDialog } = useCheckpointReplacement(exitScreen);

  function generateCheckpoints() {
    replaceCheckpoints({ kind: 'generator' });
  }

  function acceptProposal() {
    const invalidIndex = edits.items.findIndex(({ title }) => getTitleError(title));
    // ListReview gives each of its rows this anchor name.
    if (invalidIndex >= 0) scrollViewRef.current?.scrollToAnchor(`item:${invalidIndex}`);
    else replaceCheckpoints({ kind: 'ai', items: edits.items });
  }

  const { body, footer } = {
    idle: {
      body: (
        <PlannerChoices
          request={request}
          color={color}
          onChoose={flow.choosePlanner}
          onGenerate={generateCheckpoints}
        />
      ),
      footer: null,
    },
    pending: {
      body: <PlanProgress planner={flow.planner} color={color} onCancel={flow.resetFlow} />,
      footer: null,
    },
    error: {
      body: <PlanFailure planner={flow.planner} onChangePlanner={flow.resetFlow} />,
      footer: (
        <>
          <Button label="Generate checkpoints" onPress={generateCheckpoints} />
          <Button
            label="Try again"
            variant="plain"
            onPress={() => flow.choosePlanner(flow.planner)}
          />
        </>
      ),
    },
    success: {
      body: (
        <PlanProposal request={request} color={color} edits={edits} scrollViewRef={scrollViewRef} />
      ),
      footer: (
        <PlanProposalActions
          edits={edits}
          isAccepted={isExiting}
          onAccept={acceptProposal}
          onDiscard={flow.resetFlow}
        />
      ),
    },
  }[flow.status];

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Plan with AI" exit="close" />
      {body}
      {flow.isCloudSheetOpen && !cloudAiConsent && (
        <CloudConsentSheet onCancel={flow.closeCloudSheet} />
      )}
      {flow.isCloudSheetOpen && cloudAiConsent && (
        <CloudRequestSheet
          request={request}
          onSend={flow.sendCloudRequest}
          onCancel={flow.closeCloudSheet}
        />
      )}
      {replacementDialog}
    </Screen>
  );
}
