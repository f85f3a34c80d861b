import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 30;

interface Size {
  width: number;
  height: number;
}

/** `x` and `y` translate the content's centre from the view's centre. */
type Zoom = Record<'scale' | 'x' | 'y', number>;

/** Keeps the content covering the view. */
function clampZoom({ scale, x, y }: Zoom, { width, height }: Size): Zoom {
  'worklet';
  const maxX = (width * (scale - 1)) / 2;
  const maxY = (height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Changes the scale while the content under the focal point stays where it is. */
function scaleZoom(
  zoom: Zoom,
  targetScale: number,
  focalPoint: { x: number; y: number },
  size: Size,
): Zoom {
  'worklet';
  const scale = clamp(targetScale, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  const x = zoom.x * ratio + (focalPoint.x - size.width / 2) * (1 - ratio);
  const y = zoom.y * ratio + (focalPoint.y - size.height / 2) * (1 - ratio);
  return clampZoom({ scale, x, y }, size);
}

export function useZoomGesture(
  size: Size,
  onZoomChange?: (isZoomed: boolean) => void,
): { gesture: ComposedGesture; zoomStyle: AnimatedStyle<ViewStyle> } {
  const zoom = useSharedValue<Zoom>({ scale: 1, x: 0, y: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  function reportScale(scale: number): void {
    setIsZoomed(scale > 1);
    onZoomChange?.(scale > 1);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const targetScale = zoom.get().scale * scaleChange;
      zoom.set(scaleZoom(zoom.get(), targetScale, { x: focalX, y: focalY }, size));
    })
    .onEnd(() => scheduleOnRN(reportScale, zoom.get().scale));
  // Disabled at scale 1, so that a swipe reaches the pager around the image.
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, size));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((point) => {
      const targetScale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      const targetZoom = scaleZoom(zoom.get(), targetScale, point, size);
      zoom.set(withTiming(targetZoom, { duration: ANIMATION_DURATION_MS }));
      scheduleOnRN(reportScale, targetScale);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture: Gesture.Simultaneous(pinch, pan, doubleTap), zoomStyle };
}
