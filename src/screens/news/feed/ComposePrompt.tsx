import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { NEW_POST_KEY, usePostDraft } from '@/state/newsDrafts';

/** Opens the composer, and shows the beginning of a saved draft. */
export function ComposePrompt() {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const [draft] = usePostDraft(NEW_POST_KEY);
  return (
    <Card
      accessibilityLabel={t(draft ? 'feed.continueDraft' : 'composer.title')}
      onPress={() => navigation.navigate('NewsComposer')}
      style={styles.card}
    >
      <IconTile icon="create" size={36} />
      <Text color="textMuted" numberOfLines={1} style={styles.text}>
        {draft?.text.trim() || t('feed.prompt')}
      </Text>
      {draft ? (
        <Tag tone="accent" label={t('feed.draft')} style={styles.tag} />
      ) : (
        <Icon name="image-outline" size={22} color="accent" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  text: { flex: 1 },
  tag: { alignSelf: 'center' },
});
