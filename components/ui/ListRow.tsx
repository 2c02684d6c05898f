import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '@/constants/theme';
import { usePalette } from '@/hooks/useTheme';
import { Icon, IconTile, type IconName } from './Icon';
import { Caption, Text } from './Text';
import { Touchable } from './Touchable';

/** Above this font scale the labels take the whole width: the icon goes and the figures move below. */
const LARGE_FONT_SCALE = 1.4;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A separate control beside the row, since one button cannot contain another. */
  accessory?: ReactNode;
  footer?: ReactNode;
  onPress?: () => void;
  hasDivider?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  accessory,
  footer,
  onPress,
  hasDivider = true,
}: ListRowProps): ReactNode {
  const borderBottomColor = usePalette().border;
  const hasLargeText = useWindowDimensions().fontScale > LARGE_FONT_SCALE;
  const Container = onPress ? Touchable : View;
  return (
    <View style={[styles.row, hasDivider && { borderBottomWidth: 1, borderBottomColor }]}>
      <Container onPress={onPress} style={styles.body}>
        <View style={styles.line}>
          {!hasLargeText && leading}
          <View style={styles.columns}>
            <View style={[styles.labels, hasLargeText && styles.wideLabels]}>
              <Text variant="label">{title}</Text>
              {subtitle ? <Caption>{subtitle}</Caption> : null}
            </View>
            {trailing}
          </View>
        </View>
        {footer}
      </Container>
      {accessory}
    </View>
  );
}

export function LinkRow({ icon, ...props }: ListRowProps & { icon: IconName }): ReactNode {
  return (
    <ListRow
      leading={<IconTile name={icon} />}
      trailing={<Icon name="chevron-forward" size={18} tone="muted" />}
      hasDivider={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  body: { flex: 1, paddingVertical: SPACE.md, gap: SPACE.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  // Wide trailing figures wrap below the labels instead of squeezing them.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
  labels: { flexGrow: 1, flexShrink: 1, flexBasis: '42%', gap: SPACE.xxs },
  wideLabels: { flexBasis: '85%' },
});
