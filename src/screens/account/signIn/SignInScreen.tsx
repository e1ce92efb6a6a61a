import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditorFooter } from '@/components/form/EditorFooter';
import { FormScreen } from '@/components/form/FormScreen';
import { PhoneField } from '@/components/form/TextField';
import { AppIcon } from '@/components/ui/AppIcon';
import { INTRO_ICON_SIZE, PageIntro } from '@/components/ui/PageIntro';

import { CodeField } from './CodeField';
import { PrivacyConsent } from './PrivacyConsent';
import { ResendButton } from './ResendButton';
import { useSignInForm } from './useSignInForm';

export function SignInScreen() {
  const { t } = useTranslation('account');
  const { form, delivery, sendCode, submitForm, errorMessage, isSigningIn } = useSignInForm();

  const footer = (
    <EditorFooter
      label={t(delivery.isSent ? 'signIn.submit' : 'code.send')}
      editor={{
        submitForm: delivery.isSent ? submitForm : sendCode,
        isSubmitting: delivery.isSent ? isSigningIn : delivery.isSending,
        errorMessage,
      }}
    />
  );

  return (
    <FormScreen title={t('signIn.title')} offlineMessage={t('signIn.offline')} footer={footer}>
      <PageIntro
        icon={<AppIcon size={INTRO_ICON_SIZE} />}
        title={t('signIn.heading')}
        message={t('signIn.message')}
      />
      <PhoneField
        control={form.control}
        name="phone"
        label={t('signIn.phone')}
        prefix="+86"
        placeholder={t('signIn.phonePlaceholder')}
      />
      {delivery.isSent && (
        <>
          <CodeField
            control={form.control}
            name="code"
            label={t('code.label')}
            hint={t('code.sent')}
            autoFocus
          />
          <ResendButton {...delivery} onPress={sendCode} />
        </>
      )}
      <Controller
        control={form.control}
        name="hasConsented"
        render={({ field, fieldState }) => (
          <PrivacyConsent
            checked={field.value}
            onChange={(checked) => {
              field.onChange(checked);
              form.clearErrors('hasConsented');
            }}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}
