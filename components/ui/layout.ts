import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/theme';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  wrap: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', columnGap: SPACE.sm },
  spread: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    flexWrap: 'wrap',
    columnGap: SPACE.md,
  },
  trailing: { alignItems: 'flex-end', gap: SPACE.xxs, maxWidth: '100%' },
  tight: { gap: SPACE.xxs },
  stack: { gap: SPACE.sm },
  form: { gap: SPACE.lg },
  sections: { gap: SPACE.section },
  nextLine: { paddingTop: SPACE.sm },
  nextSection: { paddingTop: SPACE.section },
  gutter: { paddingHorizontal: SPACE.gutter },
  content: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm, paddingBottom: 40 },
});
