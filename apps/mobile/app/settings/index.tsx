import Constants from 'expo-constants';

import { ReminderDeliveryNotice } from '../../src/components/reminders/ReminderDeliveryNotice';
import { DataSettings } from '../../src/components/settings/DataSettings';
import { FeedbackSettings } from '../../src/components/settings/FeedbackSettings';
import { PrivacySettings } from '../../src/components/settings/PrivacySettings';
import { ReminderSettings } from '../../src/components/settings/ReminderSettings';
import { AppText } from '../../src/components/ui/AppText';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { ScreenScrollView } from '../../src/components/ui/ScreenScrollView';
import { colors } from '../../src/theme';

export default function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScrollView>
        <ReminderSettings />
        <ReminderDeliveryNotice />
        <FeedbackSettings />
        <PrivacySettings />
        <DataSettings />
        <AppText variant="small" color={colors.textMuted} align="center">
          Starwend {Constants.expoConfig?.version}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
