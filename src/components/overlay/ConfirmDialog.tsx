import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { resolveConfirmation, useConfirmationStore } from './confirmAction';
import { ModalWindow } from './ModalWindow';

/** Renders the request made by `confirmAction`. */
export function ConfirmDialog() {
  const { t } = useTranslation('common');
  const styles = useStyles();
  const confirmation = useConfirmationStore((state) => state.confirmation);
  if (!confirmation) return null;

  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('actions.cancel'),
    destructive,
  } = confirmation;
  const cancel = () => resolveConfirmation(false);
  const dialog = (
    <View style={styles.backdrop}>
      <View
        role="alertdialog"
        testID="confirm-dialog"
        // A flattened view would not receive the escape gesture from its children.
        collapsable={false}
        onAccessibilityEscape={cancel}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.texts}>
          <Text role="heading" variant="cardTitle" weight="bold" align="center">
            {title}
          </Text>
          {message ? (
            <Text variant="secondary" color="textMuted" align="center">
              {message}
            </Text>
          ) : null}
        </ScrollView>
        <View style={styles.actions}>
          <Button label={cancelLabel} variant="secondary" onPress={cancel} style={styles.action} />
          <Button
            label={confirmLabel}
            variant={destructive ? 'destructive' : 'primary'}
            onPress={() => resolveConfirmation(true)}
            style={styles.action}
          />
        </View>
      </View>
    </View>
  );

  // iOS cannot present a Modal from the root while another one is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <ModalWindow transparent onClose={cancel}>
      {dialog}
    </ModalWindow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 330,
    maxHeight: '80%',
    gap: 20,
    padding: 20,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  texts: { gap: spacing.sm, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%' },
}));
