import { GOAL_COLORS, type GoalColor } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { useDraft, useUpdateDraft } from '../../hooks/useDraft';
import { colors, goalColors, radii, sizes, spacing } from '../../theme';
import { GoalReminderSwitch } from '../reminders/GoalReminderSwitch';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { PressableScale } from '../ui/PressableScale';

const colorLabels: Record<GoalColor, string> = {
  gold: 'Gold',
  violet: 'Violet',
  teal: 'Teal',
  pink: 'Pink',
  blue: 'Blue',
};

export function OptionsSection() {
  const selectedColor = useDraft((draft) => draft.color);
  const remindersEnabled = useDraft((draft) => draft.remindersEnabled);
  const updateDraft = useUpdateDraft();

  return (
    <View style={styles.section}>
      <Field label="Color">
        <View role="radiogroup" aria-label="Color" style={styles.colorOptions}>
          {GOAL_COLORS.map((color) => {
            const isSelected = color === selectedColor;
            return (
              <PressableScale
                key={color}
                role="radio"
                label={colorLabels[color]}
                aria-checked={isSelected}
                onPress={() => updateDraft((draft) => ({ ...draft, color }))}
                style={[styles.colorOption, isSelected && { borderColor: goalColors[color] }]}
              >
                <View style={[styles.swatch, { backgroundColor: goalColors[color] }]}>
                  {isSelected && (
                    <Icon name="check" size={sizes.iconMedium} color={colors.background} />
                  )}
                </View>
              </PressableScale>
            );
          })}
        </View>
      </Field>
      <ListGroup>
        <GoalReminderSwitch
          title="Checkpoint reminders"
          isOn={remindersEnabled}
          onChange={(isOn) => updateDraft((draft) => ({ ...draft, remindersEnabled: isOn }))}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.gutter, marginTop: spacing.sm },
  colorOptions: { flexDirection: 'row', gap: spacing.md },
  colorOption: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: spacing.xxs + sizes.border,
    borderColor: 'transparent',
    borderWidth: spacing.xxs,
    borderRadius: radii.pill,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
