import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EditorFooter } from '@/components/form/EditorFooter';
import { FormScreen } from '@/components/form/FormScreen';
import { PhoneField } from '@/components/form/TextField';
import { showToast } from '@/components/overlay/toast';
import { IconTile } from '@/components/ui/IconTile';
import { INTRO_ICON_SIZE, PageIntro } from '@/components/ui/PageIntro';
import { useChangePhone, useRequestPhoneChangeCodes } from '@/lib/api/account';
import { getErrorMessage } from '@/lib/api/errors';
import { applyFieldErrors } from '@/lib/api/formErrors';
import { mobilePhoneSchema } from '@/lib/fieldSchemas';
import { maskPhone } from '@/lib/phone';
import { i18n } from '@/locales/i18n';
import type { ScreenProps } from '@/navigation/types';

import { CodeField, codeSchema } from '../signIn/CodeField';
import { ResendButton } from '../signIn/ResendButton';
import { useCodeDelivery } from '../signIn/useCodeDelivery';
import { useSignedInUser } from '../useSignedInUser';

function createPhoneChangeSchema(currentPhone: string) {
  return z.object({
    newPhone: mobilePhoneSchema.refine((phone) => phone !== currentPhone, {
      error: () => i18n.t('account:phoneChange.samePhone'),
    }),
    currentPhoneCode: codeSchema,
    newPhoneCode: codeSchema,
  });
}

export function PhoneChangeScreen({ navigation }: ScreenProps<'PhoneChange'>) {
  const { t } = useTranslation(['account', 'common']);
  const { phone } = useSignedInUser();
  const changePhone = useChangePhone();
  const form = useForm({
    resolver: zodResolver(createPhoneChangeSchema(phone)),
    defaultValues: { newPhone: '', currentPhoneCode: '', newPhoneCode: '' },
  });
  const newPhone = useWatch({ control: form.control, name: 'newPhone' });
  const delivery = useCodeDelivery(useRequestPhoneChangeCodes(), newPhone);
  const errorMessage = form.formState.errors.root?.message ?? delivery.error?.message;

  async function sendCodes(): Promise<void> {
    if (!(await form.trigger('newPhone', { shouldFocus: true }))) return;
    form.resetField('currentPhoneCode');
    form.resetField('newPhoneCode');
    form.clearErrors('root');
    delivery.sendCode(mobilePhoneSchema.parse(newPhone));
  }

  const submitForm = form.handleSubmit((values) =>
    changePhone.mutate(values, {
      onSuccess: () => {
        showToast(t('phoneChange.success'));
        navigation.goBack();
      },
      onError: (error) =>
        applyFieldErrors(error, form) || form.setError('root', { message: getErrorMessage(error) }),
    }),
  );

  const footer = (
    <EditorFooter
      label={t(delivery.isSent ? 'phoneChange.submit' : 'phoneChange.send')}
      editor={{
        submitForm: delivery.isSent ? submitForm : sendCodes,
        isSubmitting: delivery.isSent ? changePhone.isPending : delivery.isSending,
        errorMessage,
      }}
    />
  );

  return (
    <FormScreen
      title={t('phoneChange.title')}
      offlineMessage={t('common:offline.writeDisabled')}
      footer={footer}
    >
      <PageIntro
        icon={<IconTile icon="swap-horizontal" size={INTRO_ICON_SIZE} />}
        title={t('phoneChange.heading')}
        message={t('phoneChange.message', { phone: maskPhone(phone) })}
      />
      <PhoneField
        control={form.control}
        name="newPhone"
        label={t('phoneChange.newPhone')}
        prefix="+86"
        placeholder={t('signIn.phonePlaceholder')}
      />
      {delivery.isSent && (
        <>
          <CodeField
            control={form.control}
            name="currentPhoneCode"
            autoFocus
            label={t('phoneChange.currentCode', { phone: maskPhone(phone) })}
          />
          <CodeField control={form.control} name="newPhoneCode" label={t('phoneChange.newCode')} />
          <ResendButton {...delivery} onPress={sendCodes} />
        </>
      )}
    </FormScreen>
  );
}
