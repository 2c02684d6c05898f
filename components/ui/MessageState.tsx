import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE, type Tone } from '@/constants/theme';
import { Button, type ActionProps } from './Button';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface MessageStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ActionProps;
}

/** An empty, error or result state. */
export function MessageState({ icon, title, message, tone, action }: MessageStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <IconTile name={icon} size={80} tone={tone} />
      <Text variant="section" align="center" role="heading" aria-level={2}>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: 32,
    paddingHorizontal: SPACE.gutter,
  },
  action: { alignSelf: 'stretch', marginTop: SPACE.md },
});
