import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { MediaImage } from './media-image';
import { useZoomGesture } from './use-zoom-gesture';

interface ZoomableImageProps {
  mediaKey: string;
  label: string;
  onZoomChange?: (isZoomed: boolean) => void;
}

/** Fills its parent with an image that zooms on a pinch or a double tap. */
export function ZoomableImage({ mediaKey, label, onZoomChange }: ZoomableImageProps): ReactElement {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { gesture, zoomStyle } = useZoomGesture(size, onZoomChange);
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        className="flex-1 overflow-hidden"
      >
        <Animated.View style={[styles.content, zoomStyle]}>
          <MediaImage mediaKey={mediaKey} label={label} variant="viewer" />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: 'none' } });
