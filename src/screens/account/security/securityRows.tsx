import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { confirmAction } from '@/components/overlay/confirmAction';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { ListRow } from '@/components/ui/ListRow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTheme } from '@/hooks/useTheme';
import { useExportAccountData, useSignOutOtherDevices } from '@/lib/api/account';
import { useWithdrawAiConsent } from '@/lib/api/assistant';
import { formatDate } from '@/lib/time';

type RequestRowProps = ComponentProps<typeof ListRow> & { isPending: boolean };

/** A row that sends a request: disabled offline, and with a spinner while the request runs. */
function RequestRow({ isPending, ...rowProps }: RequestRowProps) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  return (
    <ListRow
      {...rowProps}
      disabled={isPending || !isOnline}
      showChevron={!isPending}
      trailing={isPending && <ActivityIndicator aria-hidden size="small" color={colors.accent} />}
    />
  );
}

export function OtherDevicesRow() {
  const { t } = useTranslation('account');
  const { mutate, isPending } = useSignOutOtherDevices();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('security.otherDevicesTitle'),
      message: t('security.otherDevicesMessage'),
      confirmLabel: t('security.otherDevicesConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    mutate(undefined, {
      onSuccess: ({ endedSessionCount: count }) =>
        showToast(
          count ? t('security.otherDevicesDone', { count }) : t('security.otherDevicesNone'),
        ),
      onError: showErrorToast,
    });
  }

  return (
    <RequestRow
      icon="phone-portrait-outline"
      title={t('security.otherDevices')}
      subtitle={t('security.otherDevicesHint')}
      isPending={isPending}
      onPress={confirmSignOut}
    />
  );
}

export function AiConsentRow({ consentedAt }: { consentedAt?: string }) {
  const { t } = useTranslation('account');
  const { mutate, isPending } = useWithdrawAiConsent();

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('security.aiConsentTitle'),
      message: t('security.aiConsentMessage'),
      confirmLabel: t('security.aiConsentConfirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    mutate(undefined, {
      onSuccess: () => showToast(t('security.aiConsentDone')),
      onError: showErrorToast,
    });
  }

  return consentedAt ? (
    <RequestRow
      icon="sparkles-outline"
      title={t('security.withdrawAiConsent')}
      subtitle={t('security.aiConsentGiven', { date: formatDate(consentedAt) })}
      isPending={isPending}
      onPress={confirmWithdrawal}
    />
  ) : (
    <ListRow
      icon="sparkles-outline"
      title={t('security.aiConsent')}
      subtitle={t('security.aiConsentAbsent')}
    />
  );
}

export function ExportRow() {
  const { t } = useTranslation('account');
  const { mutate, isPending } = useExportAccountData();
  return (
    <RequestRow
      icon="download-outline"
      title={t('security.export')}
      subtitle={t('security.exportHint')}
      isPending={isPending}
      onPress={() => mutate(undefined, { onError: showErrorToast })}
    />
  );
}
