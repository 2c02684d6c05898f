import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Tone } from '@/constants/theme';
import type { Decimal } from '@/domain/money/decimal';
import { usePalette } from '@/hooks/useTheme';

const STROKE_WIDTH = 1.5;

interface SparklineProps {
  closes: readonly Decimal[];
  width: number;
  height: number;
  tone: Tone;
}

export function Sparkline({ closes, width, height, tone }: SparklineProps): ReactNode {
  const color = usePalette()[tone];
  const values = closes.map(Number);
  const scaleX = scaleLinear([0, values.length - 1], [STROKE_WIDTH, width - STROKE_WIDTH]);
  const scaleY = scaleLinear(
    [Math.min(...values), Math.max(...values)],
    [height - STROKE_WIDTH, STROKE_WIDTH],
  );
  const path = line<number>(
    (_value, index) => scaleX(index),
    (value) => scaleY(value),
  )(values);
  return (
    <Svg width={width} height={height} aria-hidden>
      <Path
        d={path ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
    </Svg>
  );
}
