import { AnimatedBackground } from '../src/components/background/AnimatedBackground';
import { AppText } from '../src/components/ui/AppText';
import { Screen } from '../src/components/ui/Screen';

export default function TimelineScreen() {
  return (
    <Screen background={<AnimatedBackground />}>
      <AppText role="heading" variant="display">
        Your sky
      </AppText>
    </Screen>
  );
}
