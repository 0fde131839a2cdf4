import { addDays, type CheckpointState, type PathShape } from '@starwend/core';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { CheckpointPathPreview } from '../checkpoint-path/CheckpointPathPreview';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ScreenScrollView } from '../ui/ScreenScrollView';

const ILLUSTRATION_STATES: CheckpointState[] = ['done', 'pending', 'pending', 'pending', 'pending'];
const ILLUSTRATION_SHAPE: PathShape = {
  id: 'illustration',
  startDate: '2000-01-01',
  targetDate: '2000-01-06',
  checkpoints: ILLUSTRATION_STATES.map((_, index) => ({ dueDate: addDays('2000-01-02', index) })),
};

export function FirstGoalPrompt() {
  return (
    <ScreenScrollView>
      <CheckpointPathPreview
        shape={ILLUSTRATION_SHAPE}
        states={ILLUSTRATION_STATES}
        color="gold"
        layout="diagonal"
        maxScale={1.25}
        style={styles.illustration}
      />
      <View style={styles.section}>
        <AppText role="heading" variant="display" align="center">
          Plant your first goal
        </AppText>
        <AppText color={colors.textMuted} align="center">
          Turn a “someday” into dated steps. Each one you finish lights a star.
        </AppText>
      </View>
      <View style={[styles.section, styles.actions]}>
        <Button label="New goal" icon={Plus} onPress={() => router.navigate('/goals/new')} />
        <Button
          label="Start from a template"
          variant="plain"
          onPress={() => router.navigate('/templates')}
        />
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 4, minHeight: 160, marginTop: spacing.xl },
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  actions: { flexGrow: 1, paddingTop: spacing.sm },
});
