import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { DirectionView } from '../ui/DirectionView';
import { Axes, CandleLayer, LineLayer } from './ChartLayers';
import { CHART_HEIGHT, computeGeometry, type ChartPoint } from './geometry';
import { Scrubber } from './Scrubber';

interface SeriesChartProps<Point> {
  points: readonly Point[];
  tone: Tone;
  /** What a screen reader says in place of the drawing. */
  summary: string;
  formatValue: (value: number) => string;
  formatLabel: (point: Point) => string;
  describePoint: (point: Point) => [value: string, label: string];
}

/** A line or candle chart with scrubbing. Its horizontal axis runs left to right in Hebrew too. */
export function SeriesChart<Point extends ChartPoint>({
  points,
  tone,
  summary,
  formatValue,
  formatLabel,
  describePoint,
}: SeriesChartProps<Point>): ReactNode {
  const color = usePalette()[tone];
  const [width, setWidth] = useState(0);
  const geometry = computeGeometry(points, width);
  const layerProps = { points, geometry };
  // The marker's position is stale once the scales change, so a new key resets it.
  const scrubberKey = [points.length, ...geometry.scaleY.domain()].join();
  return (
    <DirectionView
      direction="ltr"
      accessible
      role="img"
      aria-label={summary}
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && points.length > 0 && (
        <>
          <Svg width={width} height={CHART_HEIGHT}>
            <Axes
              {...layerProps}
              formatValue={formatValue}
              formatIndex={(index) => formatLabel(points[index] as Point)}
            />
            {points[0]?.candle ? (
              <CandleLayer {...layerProps} />
            ) : (
              <LineLayer {...layerProps} color={color} />
            )}
          </Svg>
          <Scrubber
            key={scrubberKey}
            {...layerProps}
            color={color}
            describePoint={(index) => describePoint(points[index] as Point)}
          />
        </>
      )}
    </DirectionView>
  );
}

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } });
