import type { NativeStackNavigationOptions } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';
import { usePalette } from './useTheme';

export function useStackOptions(): NativeStackNavigationOptions {
  const backgroundColor = usePalette().page;
  const prefersReducedMotion = useReducedMotion();
  return {
    headerShown: false,
    animation: prefersReducedMotion ? 'none' : 'default',
    contentStyle: { backgroundColor },
  };
}
