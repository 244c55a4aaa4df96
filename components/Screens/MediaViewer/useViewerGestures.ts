import {useEffect, useState} from 'react';
import type {ViewStyle} from 'react-native';
import {Gesture, type ComposedGesture} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
  type AnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {getFittedSize, type Size} from '../../../lib/Helpers/mediaLayout';
import {ANIMATION_DURATION_MS} from '../../../styles/metrics';

const TIMING = {duration: ANIMATION_DURATION_MS};
const DOUBLE_TAP_SCALE = 2.5;
/** A pinch that ends below this returns to 1: the zoom would be invisible and still block swiping. */
const MIN_ZOOMED_SCALE = 1.1;
/** The limit of a pinch, as a multiple of the double-tap scale. */
const MAX_SCALE_FACTOR = 2;
/** A drag is assigned to one axis after this distance. */
const AXIS_LOCK_DISTANCE = 6;
const CLOSE_DISTANCE = 120;
/** A release counts as a drag that continues at its velocity for this long. */
const PROJECTION_SEC = 0.15;
const PAGE_TURN_FRACTION = 0.3;
/** Damps a drag past the first or the last page. */
const EDGE_RESISTANCE = 0.3;

type DragMode = 'none' | 'pan' | 'page' | 'close';

/** What the pages of the viewer share. */
export interface Pager {
  size: Size;
  /** The scroll position, in pages. */
  position: SharedValue<number>;
  currentIndex: number;
  hasPrevious: boolean;
  hasNext: boolean;
  onStep(step: number): void;
  onTap(): void;
  onClose(): void;
}

interface ViewerGestures {
  gesture: ComposedGesture;
  contentStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom(): void;
}

/** Pinch and double tap zoom. A drag pans when zoomed, and otherwise turns the page or closes the viewer. */
export const useViewerGestures = (
  mediaSize: Size,
  pageIndex: number,
  pager: Pager,
): ViewerGestures => {
  // A worklet copies what it refers to, so it refers to numbers, shared values and callbacks only.
  const {position, hasPrevious, hasNext, onStep, onTap, onClose} = pager;
  const {width, height} = pager.size;
  const {width: fittedWidth, height: fittedHeight} = getFittedSize(
    mediaSize,
    pager.size,
  );
  const isCurrent = pageIndex === pager.currentIndex;
  const doubleTapScale = Math.max(
    DOUBLE_TAP_SCALE,
    width / fittedWidth,
    height / fittedHeight,
  );
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const dragMode = useSharedValue<DragMode>('none');
  const [isZoomed, setIsZoomed] = useState(false);

  useEffect(() => {
    scale.set(1);
    offsetX.set(0);
    offsetY.set(0);
    setIsZoomed(false);
  }, [isCurrent, width, height, scale, offsetX, offsetY]);

  /** The offsets at which an edge of the media meets an edge of the screen. */
  const getOffsetLimits = (atScale: number): {x: number; y: number} => {
    'worklet';
    return {
      x: Math.max(0, (fittedWidth * atScale - width) / 2),
      y: Math.max(0, (fittedHeight * atScale - height) / 2),
    };
  };

  /** The offsets that keep the media under the point (`x`, `y`) still when the scale changes. */
  const getZoomOffsets = (
    newScale: number,
    x: number,
    y: number,
  ): {x: number; y: number} => {
    'worklet';
    const ratio = newScale / scale.get();
    const limits = getOffsetLimits(newScale);
    const newX = (x - width / 2) * (1 - ratio) + offsetX.get() * ratio;
    const newY = (y - height / 2) * (1 - ratio) + offsetY.get() * ratio;
    return {
      x: clamp(newX, -limits.x, limits.x),
      y: clamp(newY, -limits.y, limits.y),
    };
  };

  const toggleZoomAt = (x: number, y: number): void => {
    'worklet';
    const newScale = scale.get() > 1 ? 1 : doubleTapScale;
    const offsets = getZoomOffsets(newScale, x, y);
    scale.set(withTiming(newScale, TIMING));
    offsetX.set(withTiming(offsets.x, TIMING));
    offsetY.set(withTiming(offsets.y, TIMING));
    scheduleOnRN(setIsZoomed, newScale > 1);
  };

  /** A drag to the left, which has a negative `distanceX`, leads to the next page. */
  const hasPageToward = (distanceX: number): boolean => {
    'worklet';
    return distanceX < 0 ? hasNext : hasPrevious;
  };

  const pinch = Gesture.Pinch()
    .enabled(isCurrent)
    .onChange(({scaleChange, focalX, focalY, numberOfPointers}) => {
      // When one finger lifts, the focal point jumps to the other.
      if (numberOfPointers === 2 && ['none', 'pan'].includes(dragMode.get())) {
        const newScale = clamp(
          scale.get() * scaleChange,
          1,
          doubleTapScale * MAX_SCALE_FACTOR,
        );
        const offsets = getZoomOffsets(newScale, focalX, focalY);
        scale.set(newScale);
        offsetX.set(offsets.x);
        offsetY.set(offsets.y);
      }
    })
    .onEnd(() => {
      if (scale.get() > 1 && scale.get() < MIN_ZOOMED_SCALE) {
        toggleZoomAt(width / 2, height / 2);
      } else {
        scheduleOnRN(setIsZoomed, scale.get() > 1);
      }
    });

  const pan = Gesture.Pan()
    .enabled(isCurrent)
    .averageTouches(true)
    .onChange(event => {
      const {translationX, translationY} = event;
      if (dragMode.get() === 'none') {
        if (scale.get() > 1 || event.numberOfPointers > 1) {
          dragMode.set('pan');
        } else if (
          Math.hypot(translationX, translationY) > AXIS_LOCK_DISTANCE
        ) {
          dragMode.set(
            Math.abs(translationX) > Math.abs(translationY) ? 'page' : 'close',
          );
        }
      }
      if (dragMode.get() === 'pan') {
        const limits = getOffsetLimits(scale.get());
        offsetX.set(clamp(offsetX.get() + event.changeX, -limits.x, limits.x));
        offsetY.set(clamp(offsetY.get() + event.changeY, -limits.y, limits.y));
      } else if (dragMode.get() === 'page') {
        const resistance = hasPageToward(translationX) ? 1 : EDGE_RESISTANCE;
        position.set(pageIndex - (resistance * translationX) / width);
      } else if (dragMode.get() === 'close') {
        offsetY.set(Math.max(0, translationY));
      }
    })
    .onEnd(({translationX, translationY, velocityX, velocityY}, isSuccess) => {
      const distanceX = translationX + velocityX * PROJECTION_SEC;
      const distanceY = translationY + velocityY * PROJECTION_SEC;
      if (dragMode.get() === 'pan') {
        const {x, y} = getOffsetLimits(scale.get());
        offsetX.set(withDecay({velocity: velocityX, clamp: [-x, x]}));
        offsetY.set(withDecay({velocity: velocityY, clamp: [-y, y]}));
      } else if (dragMode.get() === 'page') {
        const isPageTurn =
          isSuccess &&
          hasPageToward(distanceX) &&
          Math.abs(distanceX) > width * PAGE_TURN_FRACTION;
        const step = isPageTurn ? -Math.sign(distanceX) : 0;
        position.set(withTiming(pageIndex + step, TIMING));
        scheduleOnRN(onStep, step);
      } else if (dragMode.get() === 'close') {
        if (isSuccess && distanceY > CLOSE_DISTANCE) {
          scheduleOnRN(onClose);
        } else {
          offsetY.set(withTiming(0, TIMING));
        }
      }
      dragMode.set('none');
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(250)
    .maxDistance(40)
    .onStart(({x, y}) => {
      toggleZoomAt(x, y);
    });
  const singleTap = Gesture.Tap().onStart(() => {
    scheduleOnRN(onTap);
  });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: offsetX.get()},
      {translateY: offsetY.get()},
      {scale: scale.get()},
    ],
  }));

  return {
    gesture: Gesture.Race(
      Gesture.Simultaneous(pinch, pan),
      Gesture.Exclusive(doubleTap, singleTap),
    ),
    contentStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt(width / 2, height / 2),
  };
};
