import { ScrollView, StyleSheet } from 'react-native';

import { useListPadding } from './useListPadding';
import { colors, spacing, type IconName } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/IconBadge';

export interface EmptyListMessageProps {
  icon: IconName;
  iconColor: string;
  title: string;
  message: string;
}

/** An empty state that is short enough for the space below the timeline. */
export function EmptyListMessage({ icon, iconColor, title, message }: EmptyListMessageProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[useListPadding(), styles.content]}
    >
      <IconBadge icon={icon} color={iconColor} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="small" color={colors.textMuted} align="center">
        {message}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xxxl,
    paddingTop: spacing.gutter,
  },
  title: { marginTop: spacing.md, marginBottom: spacing.xs },
});
