import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/lib/api/client';

type CardHeaderProps = {
  targetType: Schemas['ModerationTargetType'];
  content: Schemas['ContentSnapshot'] | undefined;
  caption: string;
  /** Further tags. */
  children?: ReactNode;
};

/** Names what a card shows: a listing by its category, anything else by its type. */
export function CardHeader({ targetType, content, caption, children }: CardHeaderProps) {
  const { t } = useTranslation(['moderation', 'common']);
  const label = content?.category
    ? t(`common:category.${content.category}`)
    : t(`targetType.${targetType}`);
  return (
    <View style={styles.row}>
      <Tag tone="accent" label={label} />
      {content?.propertyDeal && (
        <Tag tone="accent" label={t(`common:propertyDeal.${content.propertyDeal}`)} />
      )}
      {children}
      <Text variant="caption" color="textMuted" align="right" style={styles.caption}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm - 2 },
  caption: { flexGrow: 1 },
});
