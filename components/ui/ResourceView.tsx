import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorCode } from '@/domain/contracts/errors';
import { useIsFeedStale, useIsOnline } from '@/hooks/useConnection';
import { useFormat } from '@/hooks/useFormat';
import type { Resource } from '@/hooks/useLiveResource';
import { layout } from './layout';
import { MessageState } from './MessageState';
import { Notice } from './Notice';
import { Skeleton, Spinner } from './Skeleton';
import { Caption } from './Text';

interface ResourceViewProps<Data> {
  resource: Resource<Data>;
  children: (data: Data) => ReactNode;
}

export function NotFoundState(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState
      icon="compass-outline"
      title={t('common.notFound')}
      message={t('common.notFoundMessage')}
      action={{ label: t('tabs.search'), onPress: () => router.dismissTo('/search') }}
    />
  );
}

export function OfflineState(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageState
      icon="cloud-offline-outline"
      tone="pending"
      title={t('connection.unavailable')}
      message={t('connection.unavailableMessage')}
    />
  );
}

export function RetryNotice({
  resource: { error, refetch },
}: {
  resource: Resource<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useFormat();
  const isOnline = useIsOnline();
  return error && isOnline ? (
    <Notice
      tone="loss"
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  ) : null;
}

function MissingData({ resource: { error, refetch } }: { resource: Resource<unknown> }): ReactNode {
  const { t } = useTranslation();
  const { describeError } = useFormat();
  if (!error) return <Skeleton />;
  if (getErrorCode(error) === 'notFound') return <NotFoundState />;
  return (
    <MessageState
      icon="alert-circle-outline"
      tone="loss"
      title={t('common.loadFailed')}
      message={describeError(error)}
      action={{ label: t('common.retry'), onPress: () => void refetch() }}
    />
  );
}

/** A screen's main data: loading, error and offline states, and cached data with its age. */
export function ResourceView<Data>({
  resource,
  children,
  offlineFallback,
}: ResourceViewProps<Data> & { offlineFallback?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const isFeedStale = useIsFeedStale();
  const { data, error, dataUpdatedAt } = resource;
  if (data === undefined)
    return isOnline ? <MissingData resource={resource} /> : (offlineFallback ?? <OfflineState />);
  return (
    <>
      {(!isOnline || isFeedStale || error) && (
        <View style={[layout.gutter, layout.tight]}>
          <RetryNotice resource={resource} />
          <Caption align="center">
            {t('connection.lastUpdated', { time: formatDate(dataUpdatedAt, 'dateTime') })}
          </Caption>
        </View>
      )}
      {children(data)}
    </>
  );
}

/** Data for one part of a screen. */
export function InlineResource<Data>({ resource, children }: ResourceViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (resource.data !== undefined) return children(resource.data);
  if (!isOnline) return <Caption align="center">{t('connection.unavailable')}</Caption>;
  return resource.error ? <RetryNotice resource={resource} /> : <Spinner />;
}
