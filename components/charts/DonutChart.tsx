import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';

const RADIUS = 48;
const THICKNESS = 15;

interface DonutSlice {
  label: string;
  value: number;
  valueText: string;
}

const layOutSlices = pie<DonutSlice>()
  .value(({ value }) => value)
  .padAngle(0.04);
const drawArc = arc<PieArcDatum<DonutSlice>>()
  .innerRadius(RADIUS - THICKNESS)
  .outerRadius(RADIUS)
  .cornerRadius(3);

export function DonutChart({ title, slices }: { title: string; slices: DonutSlice[] }): ReactNode {
  const { series } = usePalette();
  const summary = `${title}: ${slices.map(({ label, valueText }) => `${label} ${valueText}`).join(', ')}`;
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Svg
        width={2 * RADIUS}
        height={2 * RADIUS}
        viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
      >
        {layOutSlices(slices).map((slice, index) => (
          <Path key={slice.data.label} d={drawArc(slice) ?? ''} fill={series[index]} />
        ))}
      </Svg>
      <View style={styles.legend}>
        {slices.map(({ label, valueText }, index) => (
          <View key={label} style={layout.row}>
            <View style={[styles.swatch, { backgroundColor: series[index] }]} />
            <View style={[layout.fill, layout.spread]}>
              <Text variant="chip">{label}</Text>
              <Text variant="chip" tone="muted">
                {valueText}
              </Text>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gutter },
  legend: { flex: 1, gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: 5 },
});
