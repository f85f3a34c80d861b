import { type ReactElement, type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

const DRAG_THRESHOLD = 12;
/** A released drag settles on the page that it would reach in this time at its velocity. */
const FLING_PROJECTION_SEC = 0.3;
const TIMING = { duration: ANIMATION_DURATION_MS };

interface PageProps {
  pageIndex: number;
  isCurrent: boolean;
  /** The fractional index of the page in view. */
  position: SharedValue<number>;
  children: ReactNode;
}

function Page({ pageIndex, isCurrent, position, children }: PageProps): ReactElement {
  const { width } = useWindowDimensions();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageIndex - position.get()) * width }],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[!isCurrent && StyleSheet.absoluteFill, offsetStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SwipePagerProps {
  index: number;
  onIndexChange: (index: number) => void;
  /** A page disables its buttons while `isSwiping`, so that releasing a swipe does not press one. */
  renderPage: (index: number, isSwiping: boolean) => ReactNode;
}

/** Pages horizontally without end. It spans the screen, and is as tall as its current page. */
export function SwipePager({ index, onIndexChange, renderPage }: SwipePagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const position = useSharedValue(index);
  const [isSwiping, setIsSwiping] = useState(false);
  // The first frame renders only the visible page.
  const hasAdjacentPages = useDeferredValue(true, false);
  const pageIndexes = hasAdjacentPages ? [index - 1, index, index + 1] : [index];

  useEffect(() => {
    // After a jump over several pages, only the adjacent page is mounted to slide from.
    const distance = position.get() - index;
    if (Math.abs(distance) > 1) position.set(index + Math.sign(distance));
    position.set(withTiming(index, TIMING));
  }, [index, position]);

  function finishSwipe(targetIndex: number): void {
    if (targetIndex !== index) onIndexChange(targetIndex);
    setTimeout(() => setIsSwiping(false), ANIMATION_DURATION_MS);
  }

  const panGesture = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart(() => scheduleOnRN(setIsSwiping, true))
    .onUpdate(({ translationX }) => position.set(index - translationX / width))
    .onEnd(({ translationX, velocityX }) => {
      const pageOffset = Math.round((translationX + velocityX * FLING_PROJECTION_SEC) / width);
      const targetIndex = index - clamp(pageOffset, -1, 1);
      position.set(withTiming(targetIndex, TIMING));
      scheduleOnRN(finishSwipe, targetIndex);
    });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden">
        {pageIndexes.map((pageIndex) => (
          <Page
            key={pageIndex}
            pageIndex={pageIndex}
            isCurrent={pageIndex === index}
            position={position}
          >
            {renderPage(pageIndex, isSwiping)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}
