import { FlashList } from '@shopify/flash-list';
import type { Goal } from '@starwend/core';
import { useWindowDimensions } from 'react-native';

import { CompletedGoalTile, TILE_MARGIN } from './CompletedGoalTile';
import { EmptyListMessage } from './EmptyListMessage';
import { useListPadding } from './useListPadding';
import { colors, spacing } from '../../theme';

export interface CompletedGoalGalleryProps {
  goals: Goal[];
}

const HORIZONTAL_PADDING = spacing.gutter - TILE_MARGIN;
const MAX_TWO_COLUMN_FONT_SCALE = 1.5;

export function CompletedGoalGallery({ goals }: CompletedGoalGalleryProps) {
  const { width, fontScale } = useWindowDimensions();
  const listPadding = useListPadding();
  const columnCount = fontScale > MAX_TWO_COLUMN_FONT_SCALE ? 1 : 2;
  const tileWidth = (width - HORIZONTAL_PADDING * 2) / columnCount - TILE_MARGIN * 2;

  if (goals.length === 0) {
    return (
      <EmptyListMessage
        icon="sparkles"
        iconColor={colors.accent}
        title="No constellations yet"
        message="Light every star of a goal, and its constellation is kept here."
      />
    );
  }

  return (
    <FlashList
      data={goals}
      numColumns={columnCount}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CompletedGoalTile goal={item} width={tileWidth} />}
      maintainVisibleContentPosition={{ disabled: true }}
      indicatorStyle="white"
      contentContainerStyle={{ ...listPadding, paddingHorizontal: HORIZONTAL_PADDING }}
    />
  );
}
