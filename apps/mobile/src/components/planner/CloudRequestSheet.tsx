import type { PlanRequest } from '@starwend/core';
import { StyleSheet, View } from 'react-native';

import { CloudSheet } from './CloudSheet';
import { formatLanguage } from './language-names';
import { formatRhythm } from '../../lib/formatters';
import { useDateFormatters } from '../../providers/CalendarProvider';
import { colors, sizes, spacing } from '../../theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Icon } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';

export interface CloudRequestSheetProps {
  request: PlanRequest;
  onSend: () => void;
  onCancel: () => void;
}

const LABEL_WIDTH = 84;

/** Lists every field of `request`. It appears before each cloud request. */
export function CloudRequestSheet({ request, onSend, onCancel }: CloudRequestSheetProps) {
  const { formatDateRange } = useDateFormatters();
  const fields = [
    { label: 'Title', value: request.title },
    { label: 'Destination', value: request.destination },
    { label: 'Dates', value: formatDateRange(request) },
    { label: 'Rhythm', value: formatRhythm(request) },
    { label: 'Language', value: formatLanguage(request.locale) },
  ];

  const footer = (
    <>
      <View style={styles.privacyNote}>
        <Icon name="shield-check" size={sizes.icon} color={colors.success} />
        <AppText color={colors.success} style={styles.fill}>
          Your notes and photos are never sent.
        </AppText>
      </View>
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
        <Button label="Send" onPress={onSend} />
      </ButtonRow>
    </>
  );

  return (
    <CloudSheet label="Send this to cloud AI?" footer={footer} onClose={onCancel}>
      <AppText color={colors.textMuted}>The planner will receive exactly this:</AppText>
      <ListGroup>
        {fields.map(({ label, value }) => (
          <View key={label} accessible style={styles.row}>
            <AppText variant="small" color={colors.textMuted} style={styles.label}>
              {label}
            </AppText>
            <AppText color={value ? colors.text : colors.textMuted} style={styles.value}>
              {value || 'Left blank'}
            </AppText>
          </View>
        ))}
      </ListGroup>
    </CloudSheet>
  );
}

const styles = StyleSheet.create({
  // With large text, the value wraps below its label.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  label: { minWidth: LABEL_WIDTH },
  value: { flexGrow: 1, flexBasis: '58%' },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  fill: { flex: 1 },
});
