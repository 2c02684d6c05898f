import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { Text } from '../ui/Text';
import { INSETS, type ChartGeometry, type ChartPoint } from './geometry';

const SPRING = { damping: 20, stiffness: 300, mass: 0.6 };
const TOOLTIP = { width: 112, height: 44, gap: 12 };
const MARKER_SIZE = 10;

interface ScrubberProps {
  points: readonly ChartPoint[];
  geometry: ChartGeometry;
  color: string;
  describePoint: (index: number) => [value: string, label: string];
}

/** The marker moves on the UI thread; only the tooltip's text passes through React. */
export function Scrubber({
  points,
  geometry: { width, scaleX, scaleY },
  color,
  describePoint,
}: ScrubberProps): ReactNode {
  const palette = usePalette();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const positions = points.map(({ value }, index) => ({ x: scaleX(index), y: scaleY(value) }));
  const x = useSharedValue(positions.at(-1)?.x ?? 0);
  const y = useSharedValue(positions.at(-1)?.y ?? 0);

  function moveMarker(touchX: number, isAnimated: boolean): void {
    'worklet';
    const fraction = clamp((touchX - INSETS.left) / (width - INSETS.left - INSETS.right), 0, 1);
    const index = Math.round(fraction * (positions.length - 1));
    const position = positions[index];
    if (!position) return;
    x.set(isAnimated ? withSpring(position.x, SPRING) : position.x);
    y.set(isAnimated ? withSpring(position.y, SPRING) : position.y);
    scheduleOnRN(setSelectedIndex, index);
  }

  const pan = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .onBegin((event) => {
      'worklet';
      moveMarker(event.x, true);
    })
    .onUpdate((event) => {
      'worklet';
      moveMarker(event.x, false);
    });
  const crosshairStyle = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }] }));
  const markerStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() - MARKER_SIZE / 2 },
      { translateY: y.get() - MARKER_SIZE / 2 },
    ],
  }));
  const tooltipStyle = useAnimatedStyle(() => {
    const above = y.get() - TOOLTIP.height - TOOLTIP.gap;
    return {
      transform: [
        { translateX: clamp(x.get() - TOOLTIP.width / 2, 0, width - TOOLTIP.width) },
        { translateY: above < 0 ? y.get() + TOOLTIP.gap : above },
      ],
    };
  });

  const tooltipLines = selectedIndex === null ? null : describePoint(selectedIndex);
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {tooltipLines && (
          <>
            <Animated.View
              style={[styles.crosshair, { backgroundColor: palette.outline }, crosshairStyle]}
            />
            <Animated.View
              style={[
                styles.marker,
                { borderColor: color, backgroundColor: palette.page },
                markerStyle,
              ]}
            />
            <Animated.View
              style={[styles.tooltip, { backgroundColor: palette.primary }, tooltipStyle]}
            >
              <Text variant="value" tone="onPrimary" align="center" allowFontScaling={false}>
                {tooltipLines[0]}
              </Text>
              <Text variant="badge" tone="onPrimary" align="center" allowFontScaling={false}>
                {tooltipLines[1]}
              </Text>
            </Animated.View>
          </>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  crosshair: {
    position: 'absolute',
    top: INSETS.top,
    bottom: INSETS.bottom,
    width: StyleSheet.hairlineWidth,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
  },
  tooltip: {
    position: 'absolute',
    width: TOOLTIP.width,
    minHeight: TOOLTIP.height,
    justifyContent: 'center',
    padding: SPACE.xxs,
    borderRadius: RADIUS.small,
  },
});
