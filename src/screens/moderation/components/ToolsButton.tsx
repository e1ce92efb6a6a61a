import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '@/components/overlay/OptionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useOrderCases } from '@/lib/api/consoles';
import { joinDetails } from '@/lib/text';

type ToolRoute = 'OrderCases' | 'Takedowns' | 'RiskKeywords' | 'CourierDirectory';

export function ToolsButton() {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const [isVisible, setIsVisible] = useState(false);
  const orderCaseCount = useOrderCases().data?.length ?? 0;
  const options: SheetOption<ToolRoute>[] = [
    {
      value: 'OrderCases',
      icon: 'receipt-outline',
      label: joinDetails(
        t('tools.orderCases'),
        orderCaseCount > 0 && t('tools.openCaseCount', { count: orderCaseCount }),
      ),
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
