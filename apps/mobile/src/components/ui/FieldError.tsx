import { AppText } from './AppText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../theme';

export interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  if (message === undefined) return null;

  return (
    <AppText role="alert" variant="small" color={colors.danger}>
      {message}
    </AppText>
  );
}
