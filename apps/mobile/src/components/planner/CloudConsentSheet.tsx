import { CloudSheet } from './CloudSheet';
import { useSetCloudConsent } from '../../hooks/useSettings';
import { colors, goalColors } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { RowContent } from '../ui/RowContent';

export interface CloudConsentSheetProps {
  onCancel: () => void;
}

/** Explains cloud AI and offers to turn it on. Turning it on sends nothing. */
export function CloudConsentSheet({ onCancel }: CloudConsentSheetProps) {
  const setCloudConsent = useSetCloudConsent();

  // The main button is not in the bottom row, so that a double tap cannot hit the next sheet's Send.
  const footer = (
    <>
      <Button
        label="Turn on cloud AI"
        isBusy={setCloudConsent.isPending}
        onPress={() => setCloudConsent.mutate(true)}
      />
      <Button label="Not now" variant="plain" onPress={onCancel} />
    </>
  );

  return (
    <CloudSheet label="Plan with cloud AI?" footer={footer} onClose={onCancel}>
      <AppText color={colors.textMuted}>
        Starwend’s server passes this goal’s title, destination, dates and rhythm to an AI model,
        which drafts a plan in your language.
      </AppText>
      <ListGroup footnote="You can turn it off any time in Settings.">
        <RowContent
          icon="eye"
          iconColor={colors.info}
          title="You see it first"
          subtitle="Every request waits for your OK"
        />
        <RowContent
          icon="shield-check"
          iconColor={colors.success}
          title="Your journal stays here"
          subtitle="Notes and photos are never sent"
        />
        <RowContent
          icon="user-round-x"
          iconColor={goalColors.violet}
          title="No name, account or ID"
          subtitle="Our server never stores goals"
        />
      </ListGroup>
    </CloudSheet>
  );
}
