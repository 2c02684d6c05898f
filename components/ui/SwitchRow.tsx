import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/useTheme';
import { IconTile, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, because a switch alone is below the 44-point target. */
export function SwitchRow({
  icon,
  title,
  subtitle,
  isOn,
  onChange,
  disabled,
}: SwitchRowProps): ReactNode {
  const { primary, outline, page } = usePalette();
  const indicator = (
    <View
      style={[
        styles.track,
        { backgroundColor: isOn ? primary : outline, alignItems: isOn ? 'flex-end' : 'flex-start' },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: page }]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <ListRow
        leading={<IconTile name={icon} />}
        title={title}
        subtitle={subtitle}
        trailing={indicator}
        hasDivider={false}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14 },
  thumb: { width: 22, height: 22, borderRadius: 11 },
});
