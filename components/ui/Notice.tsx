import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/hooks/useTheme';
import { TextButton, type ActionProps } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

const DEFAULT_ICONS = {
  loss: 'alert-circle-outline',
  pending: 'time-outline',
  primary: 'information-circle-outline',
} as const;

interface NoticeProps {
  message: string;
  tone: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: ActionProps;
}

export function Notice({ message, tone, icon, action }: NoticeProps): ReactNode {
  const backgroundColor = usePalette().tints[tone];
  useAnnouncement(tone === 'loss' ? message : null);
  return (
    <View style={[layout.row, styles.notice, { backgroundColor }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} tone={tone} />
      <Text
        role={tone === 'loss' ? 'alert' : 'status'}

        variant="chip"
        tone={tone}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <TextButton {...action} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: RADIUS.control, paddingHorizontal: SPACE.md },
  message: { flex: 1, paddingVertical: 10 },
});
