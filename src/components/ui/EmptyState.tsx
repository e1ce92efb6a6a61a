import { StyleSheet, View } from 'react-native';

import { spacing, type Hue } from '@/constants/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Action } from './Notice';
import { Text } from './Text';

export type EmptyStateProps = {
  icon: IconName;
  title: string;
  message?: string;
  hue?: Hue;
  action?: Action & { disabled?: boolean; loading?: boolean };
};

export function EmptyState({ icon, title, message, hue, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} hue={hue} size={88} style={styles.tile} />
      <Text role="heading" variant="section" align="center" style={styles.title}>
        {title}
      </Text>
      {message ? (
        <Text variant="secondary" color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: 56,
  },
  tile: { marginBottom: spacing.sm },
  title: { maxWidth: 280 },
  action: { minWidth: 160, marginTop: spacing.md },
});
