import { TemplateGallery } from './TemplateGallery';
import { useScreenExit } from '../../hooks/useScreenExit';
import { useCheckpointReplacement } from '../goal-form/useCheckpointReplacement';

/** The gallery above an open goal form. Choosing a template fills that form's draft. */
export function DraftTemplateGallery() {
  const { exitScreen } = useScreenExit();
  const { replaceCheckpoints, replacementDialog } = useCheckpointReplacement(exitScreen);

  return (
    <TemplateGallery onSelect={(template) => replaceCheckpoints({ kind: 'template', template })}>
      {replacementDialog}
    </TemplateGallery>
  );
}
