import { ActiveDraftProvider } from '../../src/components/goal-form/ActiveDraftProvider';
import { PasteListForm } from '../../src/components/goal-form/paste/PasteListForm';

export default function PasteListScreen() {
  return (
    <ActiveDraftProvider>
      <PasteListForm />
    </ActiveDraftProvider>
  );
}
