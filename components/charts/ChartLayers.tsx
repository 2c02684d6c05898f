import { area, line } from 'd3-shape';
import { uniq } from 'es-toolkit';
import { useId, type ReactNode } from 'react';
import { Defs, G, Line, LinearGradient, Path, Stop, Text as SvgText } from 'react-native-svg';
import { useTextStyle } from '@/hooks/useTextStyle';
import { usePalette } from '@/hooks/useTheme';
import {
  CHART_HEIGHT,
  GRIDLINE_COUNT,
  INSETS,
  PLOT_BOTTOM,
  type ChartGeometry,
  type ChartPoint,
} from './geometry';

interface LayerProps {
  points: readonly ChartPoint[];
  geometry: ChartGeometry;
}

interface AxesProps extends LayerProps {
  formatValue: (value: number) => string;
  formatIndex: (index: number) => string;
}

const LABEL_FRACTIONS = [0, 1 / 3, 2 / 3, 1];

export function Axes({
  points,
  geometry: { width, scaleX, scaleY },
  formatValue,
  formatIndex,
}: AxesProps): ReactNode {
  const { border, muted } = usePalette();
  const labelProps = { fill: muted, fontSize: 10, fontFamily: useTextStyle('caption').fontFamily };
  const lastIndex = points.length - 1;
  const anchors: Record<number, 'start' | 'end'> = { [lastIndex]: 'end', 0: 'start' };
  return (
    <>
      {scaleY.ticks(GRIDLINE_COUNT).map((tick) => (
        <G key={tick}>
          <Line
            x1={INSETS.left}
            x2={width}
            y1={scaleY(tick)}
            y2={scaleY(tick)}
            stroke={tick === 0 ? muted : border}
            strokeDasharray="3 4"
          />
          <SvgText {...labelProps} x={0} y={scaleY(tick) + 3}>
            {formatValue(tick)}
          </SvgText>
        </G>
      ))}
      {uniq(LABEL_FRACTIONS.map((fraction) => Math.round(fraction * lastIndex))).map((index) => (
        <SvgText
          key={index}
          {...labelProps}
          x={scaleX(index)}
          y={CHART_HEIGHT - 8}
          textAnchor={anchors[index] ?? 'middle'}
        >
          {formatIndex(index)}
        </SvgText>
      ))}
    </>
  );
}

export function LineLayer({
  points,
  geometry: { scaleX, scaleY },
  color,
}: LayerProps & { color: string }): ReactNode {
  const { muted } = usePalette();
  const gradientId = useId();
  const getX = (_point: ChartPoint, index: number): number => scaleX(index);
  const getY = ({ value }: ChartPoint): number => scaleY(value);
  const comparisonPath = line<ChartPoint>(getX, ({ comparison }) =>
    scaleY(comparison ?? 0),
  ).defined(({ comparison }) => comparison !== undefined)(points);
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={0.19} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path
        d={area<ChartPoint>(getX, PLOT_BOTTOM, getY)(points) ?? ''}
        fill={`url(#${gradientId})`}
      />
      {comparisonPath ? (
        <Path d={comparisonPath} fill="none" stroke={muted} strokeWidth={1} strokeDasharray="4 3" />
      ) : null}
      <Path
        d={line<ChartPoint>(getX, getY)(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </>
  );
}

/** All rising candles share two paths and all falling ones two more, however many there are. */
export function CandleLayer({
  points,
  geometry: { width, scaleX, scaleY },
}: LayerProps): ReactNode {
  const palette = usePalette();
  const bodyWidth = Math.min((0.6 * (width - INSETS.left)) / points.length, 8);
  const candles = points.flatMap(({ value: close, candle }, index) =>
    candle ? { ...candle, close, x: scaleX(index) } : [],
  );
  const drawSegment = (x: number, top: number, bottom: number): string =>
    `M${x},${scaleY(top)}v${Math.max(scaleY(bottom) - scaleY(top), 1)}`;
  return (['gain', 'loss'] as const).map((tone) => {
    const group = candles.filter(({ open, close }) => (close >= open ? 'gain' : 'loss') === tone);
    return (
      <G key={tone} stroke={palette[tone]}>
        <Path
          strokeWidth={Math.min(bodyWidth / 2, 1)}
          d={group.map(({ x, high, low }) => drawSegment(x, high, low)).join('')}
        />
        <Path
          strokeWidth={bodyWidth}
          d={group
            .map(({ x, open, close }) =>
              drawSegment(x, Math.max(open, close), Math.min(open, close)),
            )
            .join('')}
        />
      </G>
    );
  });
}
