import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { useIsMotionReduced } from '../../providers/MotionProvider';
import { goalColors } from '../../theme';
import { ListGroup } from '../ui/ListGroup';
import { SwitchRow } from '../ui/SwitchRow';

export function FeedbackSettings() {
  const { soundOn, hapticsOn, reduceMotion } = useSettings();
  const updateSettings = useUpdateSettings();
  const isReducedBySystem = useIsMotionReduced() && !reduceMotion;

  return (
    <ListGroup title="Sound and motion">
      <SwitchRow
        title="Sound"
        icon="volume-2"
        iconColor={goalColors.violet}
        isOn={soundOn}
        onChange={(isOn) => updateSettings.mutate({ soundOn: isOn })}
      />
      <SwitchRow
        title="Haptics"
        icon="vibrate"
        iconColor={goalColors.violet}
        isOn={hapticsOn}
        onChange={(isOn) => updateSettings.mutate({ hapticsOn: isOn })}
      />
      <SwitchRow
        title="Reduced motion"
        subtitle={isReducedBySystem ? 'Already on in system settings' : undefined}
        icon="wind"
        iconColor={goalColors.violet}
        isOn={reduceMotion}
        onChange={(isOn) => updateSettings.mutate({ reduceMotion: isOn })}
      />
    </ListGroup>
  );
}
