import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage, hasErrorStatus } from '@/lib/api/errors';

import type { QueryState } from './queryState';

type QueryFallbackProps = {
  query: QueryState<unknown>;
  skeleton: ReactNode;
  removedTitle?: string;
};

/** A refetch clears the error of a query without data. Keeping it prevents a flash of the skeleton. */
function useLatestError({ error, isFetched }: QueryState<unknown>): unknown {
  const [previousError, setPreviousError] = useState(error);
  if (error && error !== previousError) setPreviousError(error);
  return error ?? (isFetched ? previousError : null);
}

/** What a query shows while it has no usable data. */
export function QueryFallback({ query, skeleton, removedTitle }: QueryFallbackProps) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const error = useLatestError(query);
  const backAction = navigation.canGoBack()
    ? { label: t('actions.goBack'), onPress: navigation.goBack }
    : undefined;

  if (hasErrorStatus(error, 404)) {
    return (
      <EmptyState
        icon="eye-off"
        hue="indigo"
        title={removedTitle ?? t('states.removedTitle')}
        message={t('states.removedMessage')}
        action={backAction}
      />
    );
  }
  if (hasErrorStatus(error, 403)) {
    return (
      <EmptyState
        icon="lock-closed"
        hue="indigo"
        title={t('states.forbiddenTitle')}
        message={getErrorMessage(error)}
        action={backAction}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline"
        hue="amber"
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  }
  if (error) {
    const retryAction = {
      label: t('actions.retry'),
      onPress: query.refetch,
      loading: query.isFetching,
    };
    return (
      <EmptyState
        icon="alert-circle"
        hue="orange"
        title={t('states.errorTitle')}
        message={getErrorMessage(error)}
        action={retryAction}
      />
    );
  }
  return skeleton;
}

/** Reports a failed refresh above content that is already loaded. Offline, the banner says enough. */
export function RefreshErrorNotice({
  query,
  style,
}: {
  query: QueryState<unknown>;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  if (!query.error || query.isFetching || !isOnline) return null;
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(query.error)}
      action={{ label: t('actions.retry'), onPress: query.refetch }}
      style={style}
    />
  );
}
