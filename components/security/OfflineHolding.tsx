import type { ReactNode } from 'react';
import { useHolding } from '@/hooks/usePortfolio';
import { ScrollBody } from '../ui/Body';
import { OfflineState } from '../ui/ResourceView';
import { OwnPosition } from './OwnPosition';
import { SecurityRow } from './SecurityRow';
import { TradeButtons } from './TradeButtons';

/** What the cached portfolio knows about a security whose own screen was not cached. */
export function OfflineHolding({ securityId }: { securityId: string }): ReactNode {
  const holding = useHolding(securityId);
  if (!holding) return <OfflineState />;
  return (
    <>
      <ScrollBody>
        <SecurityRow listing={holding.security} onPress={undefined} />
        <OwnPosition securityId={securityId} />
      </ScrollBody>
      <TradeButtons listing={holding.security} />
    </>
  );
}
