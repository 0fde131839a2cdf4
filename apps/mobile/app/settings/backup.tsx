import { BackupCard } from '../../src/components/backup/BackupCard';
import { BackupStatus } from '../../src/components/backup/BackupStatus';
import { RestoreCard } from '../../src/components/backup/RestoreCard';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { ScreenScrollView } from '../../src/components/ui/ScreenScrollView';
import { useGoals } from '../../src/hooks/useGoals';

export default function BackupScreen() {
  const isPhoneEmpty = useGoals().data?.length === 0;

  return (
    <Screen>
      <ScreenHeader title="Back up and restore" />
      <ScreenScrollView>
        <BackupStatus isPhoneEmpty={isPhoneEmpty} />
        {!isPhoneEmpty && <BackupCard />}
        <RestoreCard isPrimary={isPhoneEmpty} />
      </ScreenScrollView>
    </Screen>
  );
}
