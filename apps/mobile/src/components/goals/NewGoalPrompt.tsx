import { addDays, type CheckpointState, type PathShape } from '@starwend/core';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { CheckpointPathPreview } from '../checkpoint-path/CheckpointPathPreview';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export interface NewGoalPromptProps {
  /** Why there is no active goal. */
  variant: keyof typeof variants;
}

const ILLUSTRATION_SHAPE: PathShape = {
  id: 'illustration',
  startDate: '2000-01-01',
  targetDate: '2000-01-06',
  checkpoints: [1, 2, 3, 4, 5].map((dayCount) => ({ dueDate: addDays('2000-01-01', dayCount) })),
};

const variants = {
  noGoals: {
    title: 'Plant your first goal',
    message: 'Turn a “someday” into dated steps. Each one you finish lights a star.',
    doneCount: 1,
  },
  allCompleted: {
    title: 'Every star is lit',
    message: 'You finished what you set out to do. Where would you like to go next?',
    doneCount: ILLUSTRATION_SHAPE.checkpoints.length,
  },
  allArchived: {
    title: 'A clear sky',
    message: 'Start something new, or bring a goal back from Archived.',
    doneCount: 0,
  },
};

export function NewGoalPrompt({ variant }: NewGoalPromptProps) {
  const { title, message, doneCount } = variants[variant];
  const states = ILLUSTRATION_SHAPE.checkpoints.map((_, index): CheckpointState =>
    index < doneCount ? 'done' : 'pending',
  );

  return (
    <ScreenScrollView>
      <CheckpointPathPreview
        shape={ILLUSTRATION_SHAPE}
        states={states}
        color="gold"
        layout="diagonal"
        maxScale={1.25}
        style={styles.illustration}
      />
      <View style={styles.text}>
        <AppText role="heading" variant="display" align="center">
          {title}
        </AppText>
        <AppText color={colors.textMuted} align="center">
          {message}
        </AppText>
      </View>
      <View style={styles.actions}>
        <Button label="New goal" icon="plus" onPress={() => router.navigate('/goals/new')} />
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
  illustration: { flexGrow: 3, minHeight: 150 },
  text: { alignSelf: 'center', gap: spacing.sm, maxWidth: 290 },
  actions: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
