import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';

type ButtonProps = ComponentProps<typeof Button>;

/** Two buttons of equal width, so that neither choice is pushed on the user. */
export function ChoiceButtons({
  secondary,
  primary,
}: {
  secondary: ButtonProps;
  primary: ButtonProps;
}) {
  return (
    <View style={styles.row}>
      <Button {...secondary} variant="secondary" style={styles.button} />
      <Button {...primary} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
