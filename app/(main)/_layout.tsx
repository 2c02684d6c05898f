import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SessionEffects } from '@/components/shell/SessionEffects';
import { AfterPaint } from '@/components/ui/AfterPaint';
import { SessionContext } from '@/hooks/useSession';
import { useStackOptions } from '@/hooks/useStackOptions';
import { useSessionStore } from '@/stores/session';

/** A screen opened from a link gets the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactNode {
  const session = useSessionStore((state) => state.session);
  const screenOptions = useStackOptions();
  if (!session) return null;
  return (
    <SessionContext value={session}>
      <ActionSheetProvider>
        <Stack screenOptions={screenOptions} />
      </ActionSheetProvider>
      <AfterPaint>
        <SessionEffects />
      </AfterPaint>
    </SessionContext>
  );
}
