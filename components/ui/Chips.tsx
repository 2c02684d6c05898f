import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Undefined for a chip that is an action and not a choice. */
  isSelected?: boolean;
  isStretched?: boolean;
}

export function Chip({ label, onPress, isSelected, isStretched = false }: ChipProps): ReactNode {
  const palette = usePalette();
  const colors = isSelected
    ? { backgroundColor: palette.primary, borderColor: palette.primary }
    : { backgroundColor: palette.card, borderColor: palette.border };
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.target, isStretched && styles.stretched]}
    >
      <View style={[styles.chip, isStretched && styles.compact, colors]}>
        <Text variant="chip" tone={isSelected ? 'onPrimary' : 'text'} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly Value[];
  selected: Value;
  onSelect: (value: NoInfer<Value>) => void;
  getLabel: (value: Value) => string;
  /** Scrolls sideways instead of sharing the width. */
  isScrollable?: boolean;
}

export function ChipGroup<const Value extends string | null>({
  label,
  options,
  selected,
  onSelect,
  getLabel,
  isScrollable = false,
}: ChipGroupProps<Value>): ReactNode {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, !isScrollable && styles.wrapping]}
    >
      {options.map((value) => (
        <Chip
          key={String(value)}
          label={getLabel(value)}
          isSelected={value === selected}
          isStretched={!isScrollable}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollContent}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: SPACE.xxs },
  chip: {
    borderRadius: RADIUS.chip,
    borderWidth: 1,
    paddingVertical: SPACE.sm,
    paddingHorizontal: 14,
  },
  compact: { paddingHorizontal: SPACE.xs },
  stretched: { flexGrow: 1 },
  group: { flexDirection: 'row', columnGap: 6 },
  wrapping: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
  scrollContent: { flexGrow: 1, paddingHorizontal: SPACE.gutter },
});
