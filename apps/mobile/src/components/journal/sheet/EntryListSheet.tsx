import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import type { EntryWithPhotos } from '@starwend/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import Animated from 'react-native-reanimated';

import { collapseTransition, CollapsibleEntryCard } from './CollapsibleEntryCard';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { spacing } from '../../../theme';
import { SheetFooter } from '../../ui/SheetFooter';
import { SHEET_HANDLE_HEIGHT, SheetFrame } from '../../ui/SheetFrame';
import { EntryMenu } from '../EntryMenu';

export interface EntryListSheetProps {
  label: string;
  entries: EntryWithPhotos[];
  isReadOnly: boolean;
  header: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
}

const MAX_WINDOW_FRACTION = 0.8;
/** Fits the header and one entry at font scale 1. A small phone gives it the whole window. */
const READABLE_HEIGHT = 560;

/** The key stops a recycled cell from sliding across the list to its next position. */
function EntryCell({ index, style, ...viewProps }: ViewProps & { index: number }) {
  return (
    <Animated.View
      key={index}
      {...viewProps}
      layout={collapseTransition}
      style={[style, styles.cell]}
    />
  );
}

export function EntryListSheet({
  entries,
  isReadOnly,
  header,
  footer,
  ...frameProps
}: EntryListSheetProps) {
  const renderScrollComponent = useBottomSheetScrollableCreator();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const [menuEntry, setMenuEntry] = useState<EntryWithPhotos | null>(null);
  const [footerSize, handleFooterLayout] = useLayoutSize();
  const [listHeight, setListHeight] = useState(Infinity);

  // The list needs a height before it can measure its rows, so the sheet starts tall and shrinks.
  const maxHeight = Math.max(windowHeight * MAX_WINDOW_FRACTION, READABLE_HEIGHT * fontScale);
  const contentHeight = SHEET_HANDLE_HEIGHT + listHeight + (footer ? footerSize.height : 0);

  return (
    <>
      <SheetFrame {...frameProps} snapPoints={[Math.min(contentHeight, maxHeight)]}>
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <CollapsibleEntryCard entry={item} onOpenMenu={isReadOnly ? undefined : setMenuEntry} />
          )}
          renderScrollComponent={renderScrollComponent}
          CellRendererComponent={EntryCell}
          ListHeaderComponent={<View style={styles.header}>{header}</View>}
          // A new entry goes first, and must come into view instead of above it.
          maintainVisibleContentPosition={{ disabled: true }}
          onContentSizeChange={(_width, height) => setListHeight(height)}
          contentContainerStyle={{ paddingBottom: footer ? 0 : bottomInset }}
        />
        {footer ? <SheetFooter onLayout={handleFooterLayout}>{footer}</SheetFooter> : null}
      </SheetFrame>
      <EntryMenu entry={menuEntry} onClose={() => setMenuEntry(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  cell: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
});
