import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { PhotoControls } from './PhotoControls';
import { usePhotoPager } from './usePhotoPager';
import { usePhotoZoom } from './usePhotoZoom';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { spacing } from '../../../theme';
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
  const closeScreen = useCloseScreen();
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
    .withTestId('photo-fling')
    .enabled(!zoom.isZoomed)
    .direction(Directions.DOWN)
    .runOnJS(true)
    .onStart(closeScreen);
  const gesture = Gesture.Simultaneous(zoom.gesture, Gesture.Race(pager.gesture, closeGesture));

  const title = `Photo ${index + 1} of ${paths.length}`;
  useAnnouncement(title);

  function showPhoto(nextIndex: number) {
    zoom.zoomOut();
    pager.showPage(nextIndex);
  }

  const controls = (
    <PhotoControls
      index={index}
      photoCount={paths.length}
      isZoomed={zoom.isZoomed}
      onShowPhoto={showPhoto}
      onToggleZoom={() => zoom.toggleZoom({ x: viewport.width / 2, y: viewport.height / 2 })}
    />
  );

  return (
    <Screen background={false} footer={controls}>
      <ScreenHeader title={title} exit="close" />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onLayout={handleViewportLayout} style={styles.viewport}>
          <Animated.View style={[styles.viewport, zoom.style]}>
            <Animated.View style={[styles.pages, pager.style]}>
              {paths.map((path, pageIndex) => (
                <View key={pageIndex} aria-hidden={pageIndex !== index} style={{ width }}>
                  <PhotoImage
                    path={path}
                    accessible
                    accessibilityLabel={title}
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
});
