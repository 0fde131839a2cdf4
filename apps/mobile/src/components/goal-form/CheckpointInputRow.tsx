import { countCharacters, MAX_TITLE_LENGTH } from '@starwend/core';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { joinLines } from './join-lines';
import { formatNumber } from '../../lib/formatters';
import { colors, sizes, spacing, typography } from '../../theme';
import { AppText } from '../ui/AppText';
import { AppTextInput, type AppTextInputProps } from '../ui/AppTextInput';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

export interface CheckpointInputRowProps extends PropsWithChildren {
  /** Counts from 1. */
  position: number;
  /** Replaces the visible position. */
  marker?: ReactNode;
  title: string;
  error: string | undefined;
  inputProps?: Partial<AppTextInputProps>;
  onChangeTitle: (title: string) => void;
  /** Without it, the row shows a lock. */
  onRemove?: () => void;
}

const POSITION_WIDTH = 36;

/** Above this font scale, the date moves below the title to leave room for whole words. */
const MAX_INLINE_FONT_SCALE = 1.3;

/** A checkpoint that is edited in place. `children` is its date. */
export function CheckpointInputRow({
  position,
  marker,
  title,
  error,
  inputProps,
  onChangeTitle,
  onRemove,
  children,
}: CheckpointInputRowProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isInline = useWindowDimensions().fontScale <= MAX_INLINE_FONT_SCALE;
  const characterCount = countCharacters(title);

  return (
    <View style={isFocused && styles.focused}>
      <View style={styles.row}>
        <View aria-hidden style={styles.position}>
          {marker ?? (
            <AppText variant="small" color={isFocused ? colors.accent : colors.textMuted}>
              {position}
            </AppText>
          )}
        </View>
        <View style={[styles.fields, isInline && styles.row]}>
          <AppTextInput
            {...inputProps}
            label={`Checkpoint ${position} title`}
            placeholder="Name this step"
            multiline
            scrollEnabled={false}
            value={title}
            onChangeText={(text) => onChangeTitle(joinLines(text))}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, isInline ? styles.inlineInput : styles.stackedInput]}
          />
          <View style={isInline ? styles.inlineDate : styles.stackedDate}>{children}</View>
        </View>
        {onRemove ? (
          <IconButton
            label={`Remove checkpoint ${position}`}
            icon="x"
            variant="plain"
            onPress={onRemove}
          />
        ) : (
          <View style={styles.lock}>
            <Icon name="lock" size={sizes.iconSmall} color={colors.textMuted} />
          </View>
        )}
      </View>
      {error !== undefined && (
        <View style={styles.error}>
          <FieldError message={error} />
          {characterCount > MAX_TITLE_LENGTH && (
            <AppText variant="smallStrong" color={colors.danger}>
              {formatNumber(characterCount)}/{MAX_TITLE_LENGTH}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  focused: { backgroundColor: colors.surfaceRaised },
  row: { flexDirection: 'row', alignItems: 'center' },
  position: { minWidth: POSITION_WIDTH, alignItems: 'center', paddingHorizontal: spacing.xs },
  fields: { flex: 1 },
  input: {
    ...typography.body,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md + sizes.border,
  },
  inlineInput: { flex: 1 },
  inlineDate: { maxWidth: '38%', marginLeft: spacing.sm },
  stackedInput: { paddingBottom: 0 },
  stackedDate: { alignSelf: 'flex-start', justifyContent: 'center', minHeight: sizes.touchTarget },
  lock: { width: sizes.touchTarget, alignItems: 'center' },
  error: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingLeft: POSITION_WIDTH,
    paddingRight: spacing.lg,
    paddingBottom: spacing.md,
  },
});
