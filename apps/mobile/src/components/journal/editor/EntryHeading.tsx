import type { Checkpoint, Goal } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { goalColors, spacing } from '../../../theme';
import { AppText } from '../../ui/AppText';

export interface EntryHeadingProps {
  goal: Goal;
  checkpoint: Checkpoint;
}

/** A longer title takes a smaller size, to leave the screen to the note. */
const MAX_DISPLAY_TITLE_LENGTH = 20;

export function EntryHeading({ goal, checkpoint: { title } }: EntryHeadingProps) {
  return (
    <View style={styles.heading}>
      <AppText variant="overline" color={goalColors[goal.color]} numberOfLines={1}>
        {goal.title}
      </AppText>
      <AppText
        role="heading"
        variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
        numberOfLines={2}
      >
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
});
