import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { colors, sizes, spacing } from '../../theme';

export interface ListGroupProps extends PropsWithChildren {
  title?: string;
  footnote?: string;
}

/** A card with a divider between its direct children. */
export function ListGroup({ title, footnote, children }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="overline" color={colors.textMuted} style={styles.caption}>
          {title}
        </AppText>
      )}
      <Card>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="small" color={colors.textMuted} style={styles.caption}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
  divider: { borderTopColor: colors.border, borderTopWidth: sizes.border },
});
