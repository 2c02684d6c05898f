import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStackOptions } from '@/hooks/useStackOptions';

/** A stack of its own, so that sending an order replaces the ticket and the summary together. */
export default function TradeLayout(): ReactNode {
  const screenOptions = useStackOptions();
  return <Stack screenOptions={screenOptions} />;
}
