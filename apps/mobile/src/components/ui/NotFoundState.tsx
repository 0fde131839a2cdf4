import { Button } from './Button';
import { MessageState } from './MessageState';
import { navigateHome } from '../../lib/navigation';

export interface NotFoundStateProps {
  title: string;
  message?: string;
}

export function NotFoundState({
  title,
  message = 'It may have been deleted.',
}: NotFoundStateProps) {
  return (
    <MessageState icon="telescope" title={title} message={message}>
      <Button label="Back to your sky" onPress={navigateHome} />
    </MessageState>
  );
}
