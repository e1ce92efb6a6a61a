import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/FormScreen';
import { TextInputField } from '@/components/form/TextInputField';
import type { StoreDetail } from '@/lib/api/stores';
import type { Cart } from '@/state/carts';

import type { CheckoutChoices } from './checkoutChoices';
import { CheckoutFooter } from './CheckoutFooter';
import { CheckoutItems } from './CheckoutItems';
import { HandoverSelector } from './HandoverSelector';
import { PaymentSelector } from './PaymentSelector';
import { MAX_NOTE_LENGTH, useCheckout } from './useCheckout';

type CheckoutFormProps = {
  store: StoreDetail;
  cart: Cart;
  choices: CheckoutChoices;
  offersOnlinePayment: boolean;
};

export function CheckoutForm({ store, cart, choices, offersOnlinePayment }: CheckoutFormProps) {
  const { t } = useTranslation(['food', 'common']);
  const checkout = useCheckout(store.id, cart, choices);
  return (
    <FormScreen
      title={t('checkout.title')}
      offlineMessage={t('common:offline.writeDisabled')}
      footer={<CheckoutFooter storeId={store.id} checkout={checkout} />}
    >
      <HandoverSelector
        store={store}
        choices={choices}
        onChangeMode={(mode) => checkout.editCart({ mode })}
      />
      <CheckoutItems store={store} lines={cart.lines} checkout={checkout} />
      <PaymentSelector
        choices={choices}
        offersOnlinePayment={offersOnlinePayment}
        onChange={(payMethod) => checkout.editCart({ payMethod })}
      />
      <TextInputField
        optional
        label={t('checkout.note')}
        placeholder={t('checkout.notePlaceholder')}
        characterLimit={MAX_NOTE_LENGTH}
        value={cart.note ?? ''}
        editable={!checkout.isPlacingOrder}
        onChangeText={(note) => checkout.editCart({ note })}
        error={checkout.noteError}
      />
    </FormScreen>
  );
}
