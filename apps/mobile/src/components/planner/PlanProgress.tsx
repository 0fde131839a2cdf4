import type { GoalColor } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { PlanProgressAnimation } from './PlanProgressAnimation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import type { PlannerKind } from '../../hooks/usePlanner';
import { colors, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ScreenScrollView } from '../ui/ScreenScrollView';

export interface PlanProgressProps {
  planner: PlannerKind;
  color: GoalColor;
  onCancel: () => void;
}

const TITLE = 'Charting your path';

const messages: Record<PlannerKind, string> = {
  local: 'Your phone is working out the steps.\nA long plan can take a minute.',
  cloud: 'The planner is working out the steps.\nIt takes 30 seconds at most.',
};

export function PlanProgress({ planner, color, onCancel }: PlanProgressProps) {
  const [size, handleLayout] = useLayoutSize();
  useAnnouncement(TITLE);

  return (
    <ScreenScrollView>
      <View style={styles.content}>
        <View
          accessible
          role="progressbar"
          aria-label="Planning"
          style={styles.animation}
          onLayout={handleLayout}
        >
          {size.height > 0 && <PlanProgressAnimation color={color} size={size} />}
        </View>
        <AppText role="heading" variant="display" align="center">
          {TITLE}
        </AppText>
        <AppText color={colors.textMuted} align="center">
          {messages[planner]}
        </AppText>
        {/* In the footer, it would be where Send was, and a double tap would cancel the request. */}
        <Button
          label="Cancel"
          variant="secondary"
          size="compact"
          onPress={onCancel}
          style={styles.cancel}
        />
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingBottom: spacing.xxxl },
  animation: { flexGrow: 1, minHeight: 180, maxHeight: 360, marginHorizontal: -spacing.gutter },
  cancel: { alignSelf: 'center', marginTop: spacing.lg, paddingHorizontal: spacing.xxl },
});
