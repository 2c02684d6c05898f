import { uniq } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ALERTS } from '@/domain/limits';
import { getAlertItemId } from '@/domain/schemas/inbox';
import { deleteAlert, useFiredAlertItems, type StoredAlert } from '@/hooks/useAlerts';
import { useAlertText } from '@/hooks/useAlertText';
import { useCommand } from '@/hooks/useCommand';
import { useIsOnline } from '@/hooks/useConnection';
import { useListings } from '@/hooks/useListings';
import { useSession } from '@/hooks/useSession';
import { SecurityRow } from '../security/SecurityRow';
import { Badge } from '../ui/Badge';
import { IconButton } from '../ui/Button';
import { ListBody } from '../ui/ListBody';
import { ListRow } from '../ui/ListRow';
import { InlineResource } from '../ui/ResourceView';
import { Caption } from '../ui/Text';

export function AlertList({ alerts }: { alerts: StoredAlert[] }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isOnline = useIsOnline();
  const describeAlert = useAlertText();
  const details = useListings('alerts', uniq(alerts.map(({ securityId }) => securityId)));
  const firedItems = useFiredAlertItems(alerts).data;
  const deletion = useCommand((alertId: string) => deleteAlert(userId, alertId));
  return (
    <InlineResource resource={details}>
      {({ listings }) => (
        <ListBody
          data={alerts}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            <Caption>{t('alerts.usage', { used: alerts.length, max: MAX_ALERTS })}</Caption>
          }
          renderItem={({ item: { id, key, securityId, kind, threshold } }) => {
            const listing = listings.find((candidate) => candidate.id === securityId);
            const hasFired = firedItems?.some((item) => item.id === getAlertItemId(key));
            const status = firedItems && (
              <Badge
                label={t(hasFired ? 'alerts.fired' : 'alerts.active')}
                tone={hasFired ? 'muted' : 'gain'}
              />
            );
            const accessory = (
              <IconButton
                icon="trash-outline"
                tone="muted"
                label={t('alerts.delete')}
                disabled={!isOnline}
                onPress={() => deletion.mutate(id)}
              />
            );
            // A delisted security has no listing, and its alert must remain deletable.
            if (!listing) return <ListRow title={securityId} accessory={accessory} />;
            return (
              <SecurityRow
                listing={listing}
                subtitle={describeAlert(kind, threshold, listing)}
                trailing={status}
                accessory={accessory}
              />
            );
          }}
        />
      )}
    </InlineResource>
  );
}
