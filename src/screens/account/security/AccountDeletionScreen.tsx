import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';
import { confirmAction } from '@/components/overlay/confirmAction';
import { showToast } from '@/components/overlay/toast';
import { QueryView } from '@/components/query/QueryView';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { INTRO_ICON_SIZE, PageIntro } from '@/components/ui/PageIntro';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useReturnHome } from '@/hooks/useReturnHome';
import { useDeletionPreview, useRequestAccountDeletion } from '@/lib/api/account';
import { getErrorMessage } from '@/lib/api/errors';
import { formatDate } from '@/lib/time';

import { useSignedInUser } from '../useSignedInUser';
import { DeletionConsequences } from './DeletionConsequences';

export function AccountDeletionScreen() {
  const { t } = useTranslation(['account', 'common']);
  const isOnline = useIsOnline();
  const returnHome = useReturnHome();
  const preview = useDeletionPreview();
  const deletion = useRequestAccountDeletion(useSignedInUser().id, ({ purgeAt }) => {
    returnHome();
    showToast(t('deletion.success', { date: formatDate(purgeAt) }), 'info');
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { days: preview.data?.gracePeriodDays }),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  const footer = (
    <>
      {deletion.error && <Notice tone="danger" message={getErrorMessage(deletion.error)} />}
      <Button
        variant="destructive"
        label={t('deletion.submit')}
        loading={deletion.isPending}
        disabled={!isOnline}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <Screen
      title={t('deletion.title')}
      offlineMessage={t('common:offline.writeDisabled')}
      footer={preview.data && footer}
      scroll
    >
      <QueryView query={preview} skeleton={<SkeletonRows count={3} imageSize={40} />}>
        {(data) => (
          <>
            <PageIntro
              icon={<IconTile icon="person-remove" hue="pink" size={INTRO_ICON_SIZE} />}
              title={t('deletion.heading')}
              message={t('deletion.message')}
            />
            <DeletionConsequences preview={data} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
