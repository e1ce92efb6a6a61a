import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/theme';

export function BackButton({
  variant,
  onPress,
}: {
  variant?: 'plain' | 'overlay';
  onPress?: () => void;
}) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('actions.back')}
      variant={variant}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

type ScreenHeaderProps = { title: string; right?: ReactNode; onBack?: () => void };

/** The header of a pushed screen: back button, title and optional actions. The title is centred while it fits. */
export function ScreenHeader({ title, right, onBack }: ScreenHeaderProps) {
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <BackButton onPress={onBack} />
      </View>
      <Text role="heading" variant="cardTitle" weight="bold" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View
        style={[
          styles.side,
          styles.trailingSide,
          { minWidth: Math.max(MIN_TOUCH_SIZE, actionsWidth) },
        ]}
      >
        <View
          onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}
          style={styles.actions}
        >
          {right}
        </View>
      </View>
    </View>
  );
}

type TabHeaderProps = {
  title: string;
  subtitle?: string;
  titleStyle?: StyleProp<TextStyle>;
  right?: ReactNode;
};

/** The header of a tab's root screen: a large title and optional actions. */
export function TabHeader({ title, subtitle, titleStyle, right }: TabHeaderProps) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.tabTitles}>
        <Text role="heading" variant="pageTitle" style={titleStyle}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.xs,
  },
  side: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  trailingSide: { justifyContent: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center' },
  title: { flexShrink: 1 },
  tabHeader: { minHeight: 56, paddingLeft: spacing.lg, paddingRight: 6 },
  tabTitles: { flex: 1, flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  subtitle: { flexShrink: 1 },
});
