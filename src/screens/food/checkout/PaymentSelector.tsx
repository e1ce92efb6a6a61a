import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Touchable } from '@/components/ui/Touchable';

import type { CheckoutChoices } from './checkoutChoices';

type PayMethod = CheckoutChoices['payMethod'];

type PaymentSelectorProps = {
  choices: CheckoutChoices;
  offersOnlinePayment: boolean;
  onChange: (payMethod: PayMethod) => void;
};

export function PaymentSelector({
  choices: { mode, payMethod },
  offersOnlinePayment,
  onChange,
}: PaymentSelectorProps) {
  const { t } = useTranslation('food');

  function renderOption(value: PayMethod, icon: IconName, title: string, subtitle: string) {
    const isSelected = value === payMethod;
    return (
      <Touchable
        role="radio"
        aria-label={title}
        aria-checked={isSelected}
        accessibilityHint={subtitle}
        onPress={() => onChange(value)}
      >
        <ListRow
          icon={icon}
          title={title}
          subtitle={subtitle}
          trailing={
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'accent' : 'textMuted'}
            />
          }
        />
      </Touchable>
    );
  }

  return (
    <ListSection>
      {offersOnlinePayment &&
        renderOption('online', 'card-outline', t('payMethod.online'), t('checkout.onlineHint'))}
      {renderOption(
        'onPickup',
        'cash-outline',
        t(`payMethod.${mode}`),
        t(`checkout.handoverHint.${mode}`),
      )}
    </ListSection>
  );
}
