import type { ReactNode } from 'react';

import { Sheet } from '../ui/Sheet';

export interface CheckpointJournalSheetProps {
  label: string;
  checkpointId: string;
  isReadOnly: boolean;
  header: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
}

export function CheckpointJournalSheet({
  label,
  header,
  footer,
  onClose,
}: CheckpointJournalSheetProps) {
  return (
    <Sheet label={label} footer={footer} onClose={onClose}>
      {header}
    </Sheet>
  );
}
