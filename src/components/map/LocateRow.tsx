import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import type { PositionFailure } from '@/hooks/useDevicePosition';

type LocateRowProps = { isLocating: boolean; failure?: PositionFailure; onPress: () => void };

/** The "use my location" button, below the reason for the permission or the last failure. */
export function LocateRow({ isLocating, failure, onPress }: LocateRowProps) {
  const { t } = useTranslation(['map', 'common']);
  const settingsAction = { label: t('common:actions.openSettings'), onPress: Linking.openSettings };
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
        loading={isLocating}
        onPress={onPress}
      />
    </>
  );
}
