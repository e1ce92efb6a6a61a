import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { showToast } from '@/components/overlay/toast';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRequestSignInCode, useSignIn } from '@/lib/api/auth';
import { getErrorMessage, hasErrorStatus } from '@/lib/api/errors';
import { applyFieldErrors } from '@/lib/api/formErrors';
import { mobilePhoneSchema } from '@/lib/fieldSchemas';
import { i18n } from '@/locales/i18n';

import { codeSchema } from './CodeField';
import { useCodeDelivery } from './useCodeDelivery';

const signInSchema = z.object({
  phone: mobilePhoneSchema,
  code: codeSchema,
  hasConsented: z.boolean().refine(Boolean, { error: () => i18n.t('account:signIn.needsConsent') }),
});

export function useSignInForm() {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { phone: '', code: '', hasConsented: false },
    mode: 'onTouched',
  });
  const [phone, code] = useWatch({ control: form.control, name: ['phone', 'code'] });
  const delivery = useCodeDelivery(useRequestSignInCode(), phone);
  const signIn = useSignIn();

  async function sendCode(): Promise<void> {
    // On a small phone the keyboard covers the checkbox and its message.
    if (!form.getValues('hasConsented')) Keyboard.dismiss();
    if (!(await form.trigger(['phone', 'hasConsented'], { shouldFocus: true }))) return;
    form.resetField('code');
    form.clearErrors('root');
    delivery.sendCode(mobilePhoneSchema.parse(phone));
  }

  const submitForm = form.handleSubmit(async (values) => {
    try {
      const { restored } = await signIn.mutateAsync({ phone: values.phone, code: values.code });
      showToast(t(restored ? 'signIn.restored' : 'signIn.success'));
    } catch (error) {
      // Editing a refused code would send it again, and each attempt counts.
      if (hasErrorStatus(error, 422)) form.setValue('code', '');
      if (!applyFieldErrors(error, form))
        form.setError('root', { message: getErrorMessage(error) });
    }
  });

  // The sixth digit signs in. The button remains for a retry.
  const completeCode = codeSchema.safeParse(code).data;
  const submitCompleteCode = useEffectEvent(() => {
    if (isOnline && !signIn.isPending) void submitForm();
  });
  useEffect(() => {
    if (completeCode) submitCompleteCode();
  }, [completeCode]);

  const errorMessage = form.formState.errors.root?.message ?? delivery.error?.message;
  return { form, delivery, sendCode, submitForm, errorMessage, isSigningIn: signIn.isPending };
}
