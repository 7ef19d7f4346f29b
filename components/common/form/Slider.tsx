import clamp from 'lodash-es/clamp';
import {useRef, type ReactElement, type ReactNode} from 'react';
import {View, type DimensionValue} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../../stylesheets/layout';
import {createThemedStyles} from '../../../stylesheets/theme-context';
import {getAdjustableProps, type Adjustable} from '../adjustable';
import {useLayoutSize} from '../use-layout-size';

export const SLIDER_THUMB_SIZE = 28;

export interface SliderThumb extends Adjustable {
  /** The position on the track, from 0 to 1. */
  fraction: number;
  onMove: (fraction: number) => void;
}

interface SliderProps {
  /** One thumb, or two in ascending order. */
  thumbs: SliderThumb[];
  /** Identifies the pan gesture to `getByGestureTestId`. */
  testID?: string;
  /** Markers, positioned within the track. */
  children?: ReactNode;
}

function formatPercentage(fraction: number): DimensionValue {
  return `${100 * clamp(fraction, 0, 1)}%`;
}

export function Slider({
  thumbs,
  testID = 'slider',
  children,
}: SliderProps): ReactElement {
  const styles = useStyles();
  const [{width}, handleLayout] = useLayoutSize();
  const activeThumbIndex = useRef(0);
  const lastIndex = thumbs.length - 1;
  const fillStart = lastIndex > 0 ? thumbs[0].fraction : 0;
  const fillEnd = thumbs[lastIndex].fraction;

  function getFraction(x: number): number {
    return clamp(
      (x - SLIDER_THUMB_SIZE / 2) / (width - SLIDER_THUMB_SIZE),
      0,
      1,
    );
  }

  function selectNearestThumb({x}: {x: number}): void {
    const midpoint = (clamp(fillStart, 0, 1) + clamp(fillEnd, 0, 1)) / 2;
    activeThumbIndex.current = getFraction(x) > midpoint ? lastIndex : 0;
  }

  function moveActiveThumb({x}: {x: number}): void {
    thumbs[activeThumbIndex.current].onMove(getFraction(x));
  }

  const pan = Gesture.Pan()
    .runOnJS(true)
    .withTestId(testID)
    .activeOffsetX([-4, 4])
    .failOffsetY([-16, 16])
    .onBegin(selectNearestThumb)
    .onStart(moveActiveThumb)
    .onUpdate(moveActiveThumb);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart(event => {
      selectNearestThumb(event);
      moveActiveThumb(event);
    });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        testID={testID}
        collapsable={false}
        onLayout={handleLayout}
        style={styles.touchArea}
      >
        <View style={styles.track}>
          <View
            style={[
              styles.fill,
              {
                left: formatPercentage(fillStart),
                right: formatPercentage(1 - fillEnd),
              },
            ]}
          />
          {children}
          {thumbs.map(thumb => (
            <View
              key={thumb.label}
              {...getAdjustableProps(thumb)}
              style={[styles.thumb, {left: formatPercentage(thumb.fraction)}]}
            />
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  touchArea: {
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SLIDER_THUMB_SIZE / 2,
  },
  track: {
    height: 6,
    justifyContent: 'center',
    borderRadius: 3,
    backgroundColor: colors.raisedSurface,
  },
  fill: {
    position: 'absolute',
    height: 6,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
  thumb: {
    position: 'absolute',
    width: SLIDER_THUMB_SIZE,
    height: SLIDER_THUMB_SIZE,
    marginLeft: -SLIDER_THUMB_SIZE / 2,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
    borderColor: colors.accent,
    backgroundColor: colors.thumb,
  },
}));
