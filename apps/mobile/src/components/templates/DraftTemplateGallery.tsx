import { TemplateGallery } from './TemplateGallery';
import { navigateBack } from '../../lib/navigation';
import { useCheckpointReplacement } from '../goal-form/useCheckpointReplacement';

/** The gallery above an open goal form. Choosing a template fills that form's draft. */
export function DraftTemplateGallery() {
  const { replaceCheckpoints, replacementDialog } = useCheckpointReplacement(navigateBack);

  return (
    <TemplateGallery onSelect={(template) => replaceCheckpoints({ kind: 'template', template })}>
      {replacementDialog}
    </TemplateGallery>
  );
}
