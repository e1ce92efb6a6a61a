import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { QueryView } from '@/components/query/QueryView';
import { AppIcon } from '@/components/ui/AppIcon';
import { copyText } from '@/components/ui/copyText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Notice } from '@/components/ui/Notice';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { appVersion } from '@/constants/buildConfig';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';
import { useConfig } from '@/lib/api/config';

function OperatorDetails({ town, operator }: Schemas['AppConfig']) {
  const { t } = useTranslation('account');
  return (
    <ListSection>
      <ListRow icon="location-outline" title={town.name} subtitle={t('about.town')} />
      <ListRow icon="business-outline" title={operator.name} subtitle={t('about.operator')} />
      <ListRow
        icon="chatbubble-ellipses-outline"
        title={operator.contact}
        subtitle={t('about.contact')}
        trailing={<Icon name="copy-outline" size={18} color="textMuted" />}
        showChevron={false}
        onPress={() => copyText(operator.contact, t('about.contactCopied'))}
      />
      {operator.icpNumber && (
        <ListRow icon="ribbon-outline" title={operator.icpNumber} subtitle={t('about.icpNumber')} />
      )}
    </ListSection>
  );
}

export function AboutScreen() {
  const { t } = useTranslation(['account', 'common']);
  return (
    <Screen title={t('about.title')} scroll>
      <View style={styles.identity}>
        <AppIcon size={88} />
        <Text role="heading" variant="pageTitle" style={styles.name}>
          {t('common:appName')}
        </Text>
        <Text color="textMuted" align="center">
          {t('about.tagline')}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('about.version', { version: appVersion })}
        </Text>
      </View>
      <QueryView query={useConfig()} skeleton={<SkeletonRows count={2} imageSize={0} />}>
        {(config) => <OperatorDetails {...config} />}
      </QueryView>
      <Notice icon="shield-checkmark" message={t('about.reminder')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
  name: { marginTop: spacing.sm },
});
