import { scaleLinear, type ScaleLinear } from 'd3-scale';

export const CHART_HEIGHT = 220;
export const INSETS = { left: 54, right: 8, top: 18, bottom: 28 };
export const PLOT_BOTTOM = CHART_HEIGHT - INSETS.bottom;
export const GRIDLINE_COUNT = 4;

export interface ChartPoint {
  value: number;
  /** A second series, drawn dashed. */
  comparison?: number;
  candle?: { open: number; high: number; low: number };
}

export interface ChartGeometry {
  width: number;
  scaleX: ScaleLinear<number, number>;
  scaleY: ScaleLinear<number, number>;
}

/** Points are evenly spaced, so that nights and weekends leave no gaps. */
export function computeGeometry(points: readonly ChartPoint[], width: number): ChartGeometry {
  const values = points.flatMap(({ value, comparison, candle }) => [
    value,
    comparison ?? value,
    candle?.high ?? value,
    candle?.low ?? value,
  ]);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const padding = low === high ? Math.abs(low) * 0.01 || 1 : 0;
  return {
    width,
    scaleX: scaleLinear([0, points.length - 1], [INSETS.left, width - INSETS.right]),
    scaleY: scaleLinear([low - padding, high + padding], [PLOT_BOTTOM, INSETS.top]).nice(
      GRIDLINE_COUNT,
    ),
  };
}
