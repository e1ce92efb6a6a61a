import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { showErrorToast, showToast } from '@/components/overlay/toast';
import { Button } from '@/components/ui/Button';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useGuardedAction } from '@/hooks/useGuardedAction';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUpdateProfile } from '@/lib/api/account';
import type { Schemas } from '@/lib/api/client';
import { applyFieldErrors } from '@/lib/api/formErrors';
import { singleImageSchema, toDraftImages } from '@/lib/draftImages';
import { createTextSchema } from '@/lib/fieldSchemas';

import { useSignedInUser } from '../useSignedInUser';
import { AvatarField } from './AvatarField';
import { ProfileChangeNotice } from './ProfileChangeNotice';

const MAX_NICKNAME_LENGTH = 20;

const profileSchema = z.object({
  nickname: createTextSchema({ min: 2, max: MAX_NICKNAME_LENGTH }),
  avatarUrl: singleImageSchema,
});

export function ProfileScreen() {
  const { t } = useTranslation(['account', 'common']);
  const user = useSignedInUser();
  const isOnline = useIsOnline();
  const runGuarded = useGuardedAction();
  const updateProfile = useUpdateProfile();
  const { nickname, avatarUrl } = user.profileChange ?? user;
  const form = useForm({
    resolver: zodResolver(profileSchema),
    values: { nickname, avatarUrl: toDraftImages([avatarUrl]) },
  });
  const { isDirty } = form.formState;
  useDiscardConfirmation(isDirty);

  function submitProfile(profile: Schemas['ProfileRequest']): void {
    updateProfile.mutate(profile, {
      onSuccess: () => showToast(t('profile.submitted')),
      onError: (error) => applyFieldErrors(error, form) || showErrorToast(error),
    });
  }

  const footer = (
    <Button
      label={t('profile.submit')}
      loading={updateProfile.isPending}
      disabled={!isDirty || !isOnline}
      onPress={form.handleSubmit((profile) =>
        runGuarded({ terms: true }, () => submitProfile(profile)),
      )}
    />
  );

  return (
    <FormScreen
      title={t('profile.title')}
      offlineMessage={t('common:offline.writeDisabled')}
      footer={footer}
    >
      <ProfileChangeNotice user={user} />
      <Controller
        control={form.control}
        name="avatarUrl"
        render={({ field, fieldState }) => (
          <AvatarField
            images={field.value}
            onChange={field.onChange}
            nickname={nickname}
            error={fieldState.error?.message}
          />
        )}
      />
      <TextField
        control={form.control}
        name="nickname"
        label={t('profile.nickname')}
        characterLimit={MAX_NICKNAME_LENGTH}
        hint={t('profile.reviewHint')}
      />
    </FormScreen>
  );
}
