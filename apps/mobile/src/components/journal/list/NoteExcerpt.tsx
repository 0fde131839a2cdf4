import { createSearchExcerpt } from '@starwend/core';
import { StyleSheet } from 'react-native';

import { colors, getTint } from '../../../theme';
import { AppText } from '../../ui/AppText';

export interface NoteExcerptProps {
  text: string;
  searchQuery: string;
}

const MAX_LINE_COUNT = 5;

/** The start of a note, or the part of it that matches `searchQuery`, with the match highlighted. */
export function NoteExcerpt({ text, searchQuery }: NoteExcerptProps) {
  const excerpt = createSearchExcerpt(text, searchQuery);
  if (!excerpt) return <AppText numberOfLines={MAX_LINE_COUNT}>{text}</AppText>;

  return (
    <AppText numberOfLines={MAX_LINE_COUNT}>
      {excerpt.before}
      <AppText variant="bodyStrong" color={colors.accent} style={styles.match}>
        {excerpt.match}
      </AppText>
      {excerpt.after}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: { backgroundColor: getTint(colors.accent) },
});
