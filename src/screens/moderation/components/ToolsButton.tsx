import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '@/components/overlay/OptionSheet';
import { formatChoiceLabel } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { useOrderCases } from '@/lib/api/consoles';

type ToolRoute = 'OrderCases' | 'Takedowns' | 'RiskKeywords' | 'CourierDirectory';

export function ToolsButton() {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const orderCaseCount = useOrderCases().data?.length;
  const options: SheetOption<ToolRoute>[] = [
    {
      value: 'OrderCases',
      icon: 'receipt-outline',
      label: formatChoiceLabel({
        value: 'OrderCases',
        label: t('tools.orderCases'),
        count: orderCaseCount,
      }),
      description: t('tools.orderCasesHint'),
    },
    {
      value: 'Takedowns',
      icon: 'eye-off-outline',
      label: t('takedowns.title'),
      description: t('tools.takedownsHint'),
    },
    {
      value: 'RiskKeywords',
      icon: 'warning-outline',
      label: t('keywords.title'),
      description: t('tools.keywordsHint'),
    },
    {
      value: 'CourierDirectory',
      icon: 'cube-outline',
      label: t('tools.couriers'),
      description: t('tools.couriersHint'),
    },
  ];
  return (
    <>
      <IconButton
        icon="grid-outline"
        label={t('tools.title')}
        badgeCount={orderCaseCount}
        onPress={() => setIsVisible(true)}
      />
      <OptionSheet
        visible={isVisible}
        onClose={() => setIsVisible(false)}
        title={t('tools.title')}
        options={options}
        onSelect={(route) => navigation.navigate(route)}
      />
    </>
  );
}
