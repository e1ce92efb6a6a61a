import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';

type ListSectionProps = { title?: string; footer?: string; children: ReactNode };

/** A card of rows with dividers between them. Renders nothing when it has no rows. */
export function ListSection({ title, footer, children }: ListSectionProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" variant="secondary" color="textMuted">
          {title}
        </Text>
      ) : null}
      <Card padded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer ? (
        <Text variant="caption" color="textMuted">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  divider: { marginHorizontal: 14 },
});
