import { StyleSheet } from 'react-native';

import { useCardStyle } from './Card';
import { ListRow, type ListRowProps } from './ListRow';
import { spacing } from '../../theme';

/** A row that stands alone as a card. */
export function ActionCard(props: Omit<ListRowProps, 'style' | 'titleVariant'>) {
  return <ListRow {...props} titleVariant="heading" style={[useCardStyle(), styles.card]} />;
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
