import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useRequestPosition } from '@/hooks/useDevicePosition';
import type { Coordinates } from '@/lib/geo/coordinates';

/** The "use my location" button, below the reason for the permission or the last failure. */
export function LocateRow({ onLocated }: { onLocated: (position: Coordinates) => void }) {
  const { t } = useTranslation(['map', 'common']);
  const request = useRequestPosition();
  const failure = request.isError ? 'unavailable' : request.data?.failure;

  function requestPosition() {
    request.mutate(undefined, { onSuccess: ({ position }) => position && onLocated(position) });
  }

  // The refusal may no longer hold when the user returns.
  function openSettings() {
    request.reset();
    void Linking.openSettings();
  }

  const settingsAction = { label: t('common:actions.openSettings'), onPress: openSettings };
  return (
    <>
      {failure ? (
        <Notice
          message={failure === 'unavailable' ? t('picker.unavailable') : t('picker.denied')}
          action={failure === 'blocked' ? settingsAction : undefined}
        />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          {t('picker.permissionReason')}
        </Text>
      )}
      <Button
        variant="tinted"
        icon="locate"
        label={t('picker.useMyLocation')}
        loading={request.isPending}
        onPress={requestPosition}
      />
    </>
  );
}
