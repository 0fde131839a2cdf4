import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IconMessage, type IconMessageProps } from './IconMessage';
import { spacing } from '../../theme';

/** Fills its parent with an empty, error or denied state. `children` are its buttons. */
export function MessageState({ children, ...messageProps }: PropsWithChildren<IconMessageProps>) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <IconMessage {...messageProps} />
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xxxl,
  },
  actions: { gap: spacing.sm, minWidth: 200 },
});
