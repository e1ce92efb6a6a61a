import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { spacing, type Hue } from '@/constants/theme';

interface PageIntroProps {
  icon: IconName;
  hue?: Hue;
  title: string;
  message: string;
}

/** The icon, heading and explanation that open a screen which asks for a decision. */
export function PageIntro({ icon, hue, title, message }: PageIntroProps) {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} hue={hue} size={64} style={styles.tile} />
      <Text role="heading" variant="pageTitle">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingTop: spacing.md },
  tile: { marginBottom: spacing.sm },
});
