import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { usePhotoPager } from './usePhotoPager';
import { usePhotoZoom } from './usePhotoZoom';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { navigateBack } from '../../../lib/navigation';
import { spacing } from '../../../theme';
import { IconButton } from '../../ui/IconButton';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { PhotoImage } from '../photos/PhotoImage';

export interface PhotoViewerProps {
  paths: string[];
  initialIndex: number;
}

const PAGE_GAP = spacing.lg;

export function PhotoViewer({ paths, initialIndex }: PhotoViewerProps) {
  const { width } = useWindowDimensions();
  const [viewport, handleViewportLayout] = useLayoutSize();
  const [index, setIndex] = useState(initialIndex);
  const [aspectRatios, setAspectRatios] = useState<Record<number, number>>({});
  const zoom = usePhotoZoom({ viewport, aspectRatio: aspectRatios[index] ?? 1 });
  const pager = usePhotoPager({
    index,
    pageCount: paths.length,
    pageWidth: width + PAGE_GAP,
    isEnabled: !zoom.isZoomed,
    onIndexChange: setIndex,
  });
  const closeGesture = Gesture.Fling()
    .enabled(!zoom.isZoomed)
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(navigateBack);
  const gesture = Gesture.Simultaneous(zoom.gesture, Gesture.Race(pager.gesture, closeGesture));

  const title = `Photo ${index + 1} of ${paths.length}`;
  useAnnouncement(title);

  function showPhoto(nextIndex: number) {
    zoom.zoomOut();
    pager.showPage(nextIndex);
  }

  const controls = (
    <View style={styles.controls}>
      <IconButton
        label="Previous photo"
        icon={ChevronLeft}
        disabled={index === 0}
        onPress={() => showPhoto(index - 1)}
      />
      <IconButton
        label={zoom.isZoomed ? 'Zoom out' : 'Zoom in'}
        icon={zoom.isZoomed ? ZoomOut : ZoomIn}
        onPress={() => zoom.toggleZoom({ x: viewport.width / 2, y: viewport.height / 2 })}
      />
      <IconButton
        label="Next photo"
        icon={ChevronRight}
        disabled={index === paths.length - 1}
        onPress={() => showPhoto(index + 1)}
      />
    </View>
  );

  return (
    <Screen background={false} footer={controls}>
      <ScreenHeader title={title} exit="close" />
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={title}
          onLayout={handleViewportLayout}
          style={styles.viewport}
        >
          <Animated.View style={[styles.viewport, zoom.style]}>
            <Animated.View style={[styles.pages, pager.style]}>
              {paths.map((path, pageIndex) => (
                <View key={pageIndex} style={{ width }}>
                  <PhotoImage
                    path={path}
                    contentFit="contain"
                    allowDownscaling={false}
                    onLoad={({ source }) =>
                      setAspectRatios((ratios) => ({
                        ...ratios,
                        [pageIndex]: source.width / source.height,
                      }))
                    }
                  />
                </View>
              ))}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  pages: { flex: 1, flexDirection: 'row', alignSelf: 'flex-start', gap: PAGE_GAP },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
});
