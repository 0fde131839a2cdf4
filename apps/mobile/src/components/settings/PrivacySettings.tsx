import { router } from 'expo-router';

import { useSetCloudConsent, useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { colors } from '../../theme';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';

export function PrivacySettings() {
  const { cloudAiConsent, diagnosticsOn } = useSettings();
  const setCloudConsent = useSetCloudConsent();
  const updateSettings = useUpdateSettings();

  return (
    <ListGroup title="Privacy">
      <SwitchRow
        title="Cloud AI"
        subtitle="Asks before every request"
        icon="cloud"
        iconColor={colors.info}
        isOn={cloudAiConsent}
        onChange={setCloudConsent.mutate}
      />
      <SwitchRow
        title="Anonymous diagnostics"
        subtitle="A random ID and nothing else"
        icon="activity"
        iconColor={colors.info}
        isOn={diagnosticsOn}
        onChange={(isOn) => updateSettings.mutate({ diagnosticsOn: isOn })}
      />
      <ListRow
        title="Your privacy"
        subtitle="What stays on this phone"
        icon="shield-check"
        iconColor={colors.info}
        onPress={() => router.navigate('/settings/privacy')}
      />
    </ListGroup>
  );
}
