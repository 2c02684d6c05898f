import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Side } from '@/domain/schemas/primitives';
import type { Listing } from '@/domain/schemas/security';
import { useIsOnline } from '@/hooks/useConnection';
import { Footer } from '../ui/Body';
import { Button, ButtonRow } from '../ui/Button';

export function TradeButtons({ listing }: { listing: Listing }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openTicket = (side: Side): void =>
    router.navigate({ pathname: '/trade/ticket', params: { securityId: listing.id, side } });
  return (
    <Footer>
      <ButtonRow>
        <Button
          isInRow
          variant="outlined"
          label={t(listing.type === 'fund' ? 'ticket.redeem' : 'side.sell')}
          disabled={!isOnline}
          onPress={() => openTicket('sell')}
        />
        <Button
          isInRow
          label={t('side.buy')}
          disabled={!isOnline}
          onPress={() => openTicket('buy')}
        />
      </ButtonRow>
    </Footer>
  );
}
