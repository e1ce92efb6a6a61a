import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

export const INTRO_ICON_SIZE = 64;

interface PageIntroProps {
  icon: ReactNode;
  title: string;
  message: string;
}

/** The icon, heading and explanation that open a screen which asks for a decision. */
export function PageIntro({ icon, title, message }: PageIntroProps) {
  return (
    <View style={styles.intro}>
      {icon}
      <Text role="heading" variant="pageTitle" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingTop: spacing.md },
  title: { marginTop: spacing.sm },
});
