import { MAX_RHYTHM_INTERVAL } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export interface IntervalStepperProps {
  interval: number;
  onChange: (interval: number) => void;
}

export function IntervalStepper({ interval, onChange }: IntervalStepperProps) {
  return (
    <View style={styles.stepper}>
      <IconButton
        label="Shorter interval"
        icon="minus"
        disabled={interval <= 1}
        onPress={() => onChange(interval - 1)}
      />
      <AppText variant="heading" align="center" style={styles.value}>
        {interval}
      </AppText>
      <IconButton
        label="Longer interval"
        icon="plus"
        disabled={interval >= MAX_RHYTHM_INTERVAL}
        onPress={() => onChange(interval + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: spacing.xxl },
});
