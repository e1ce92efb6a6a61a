import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDialPhone } from '@/hooks/useDialPhone';

export const CONTACT_IMAGE_SIZE = 40;

type ContactRowProps = {
  image: ReactNode;
  title: string;
  subtitle?: string;
  /** Adds a call button; `name` labels it. */
  contact?: { name: string; phone?: string };
  /** Further controls, placed before the call button. */
  children?: ReactNode;
};

export function ContactRow({ image, title, subtitle, contact, children }: ContactRowProps) {
  const { t } = useTranslation('consoles');
  const dialPhone = useDialPhone();
  const phone = contact?.phone;
  return (
    <View style={styles.row}>
      {image}
      <View style={styles.texts}>
        <Text weight="medium">{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
      {phone ? (
        <IconButton
          icon="call-outline"
          color="accent"
          size={22}
          label={t('order.call', { name: contact.name })}
          onPress={() => dialPhone(phone)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the call glyph, not its larger touch target, with the content edge.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
  texts: { flex: 1, marginLeft: spacing.md },
});
