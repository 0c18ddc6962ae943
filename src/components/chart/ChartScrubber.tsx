import { type FC, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createThemedStyles } from '../../theme';
import { findNearestPosition, type PlotPosition } from './chartGeometry';

const DRAG_THRESHOLD = 6;
const LONG_PRESS_DELAY_MS = 200;
const DOT_SIZE = 14;

interface ChartScrubberProps {
  positions: PlotPosition[];
  onScrub(pointIndex: number | null): void;
}

/** Covers the plot, and moves a cursor under the finger on the UI thread. */
const ChartScrubber: FC<ChartScrubberProps> = ({ positions, onScrub }) => {
  const styles = useStyles();
  const cursor = useSharedValue<PlotPosition | null>(null);

  const handleMove = ({ x }: { x: number }): void => {
    'worklet';
    const position = findNearestPosition(positions, x);
    if (position.pointIndex !== cursor.get()?.pointIndex) {
      cursor.set(position);
      scheduleOnRN(onScrub, position.pointIndex);
    }
  };
  const handleRelease = (): void => {
    'worklet';
    cursor.set(null);
    scheduleOnRN(onScrub, null);
  };

  // A drag that starts vertically fails both gestures, so the screen scrolls.
  const horizontalDrag = usePanGesture({
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    failOffsetY: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: handleMove,
    onUpdate: handleMove,
    onDeactivate: handleRelease,
  });
  const longPressDrag = usePanGesture({
    activateAfterLongPress: LONG_PRESS_DELAY_MS,
    onActivate: handleMove,
    onUpdate: handleMove,
    onDeactivate: handleRelease,
  });
  const gesture = useCompetingGestures(horizontalDrag, longPressDrag);

  const lineStyle = useAnimatedStyle(() => ({
    opacity: cursor.get() ? 1 : 0,
    transform: [{ translateX: cursor.get()?.x ?? 0 }],
  }));
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: cursor.get()?.y ?? 0 }],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.line, lineStyle]}>
          <Animated.View style={[styles.dot, dotStyle]} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const useStyles = createThemedStyles(colors => ({
  line: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -0.5,
    width: 1,
    alignItems: 'center',
    backgroundColor: colors.outline,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: -DOT_SIZE / 2,
    borderWidth: 2,
    borderRadius: DOT_SIZE / 2,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));

// Rendering again would copy `positions` to the UI thread in the middle of a gesture.
export default memo(ChartScrubber);
