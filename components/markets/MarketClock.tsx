import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/theme';
import { getMarketStatus, type MarketPhase } from '@/domain/market/clock';
import type { Calendar } from '@/domain/schemas/security';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { Badge } from '../ui/Badge';
import { Card, Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Caption } from '../ui/Text';

const PHASE_TONES: Record<MarketPhase, Tone> = {
  open: 'gain',
  preOpen: 'pending',
  preClose: 'pending',
  closed: 'muted',
};

export function PhaseBadge({ phase }: { phase: MarketPhase }): ReactNode {
  const { t } = useTranslation();
  return <Badge label={t(`markets.phase.${phase}`)} tone={PHASE_TONES[phase]} />;
}

export function MarketClock({ calendars }: { calendars: readonly Calendar[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const now = useNow();
  return (
    <Section title={t('markets.hours')} action={<Caption>{t('markets.israelTime')}</Caption>}>
      <Card holdsRows>
        {calendars.map((calendar) => {
          const { phase, session } = getMarketStatus(calendar, now);
          const nextEvent = phase === 'closed' || phase === 'preOpen' ? 'opensAt' : 'closesAt';
          const subtitle =
            session &&
            t(`markets.${nextEvent}`, { time: formatDate(session[nextEvent], 'weekdayTime') });
          return (
            <ListRow
              key={calendar.exchange}
              title={t(`exchange.${calendar.exchange}`)}
              subtitle={subtitle}
              trailing={<PhaseBadge phase={phase} />}
              hasDivider={false}
            />
          );
        })}
      </Card>
    </Section>
  );
}
