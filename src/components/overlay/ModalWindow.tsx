import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View, type ModalProps } from 'react-native';

import { ToastView } from './ToastView';

type ModalWindowProps = Pick<ModalProps, 'visible' | 'transparent' | 'animationType'> & {
  /** The content is running its exit transition. */
  isClosing?: boolean;
  /** Called for Android's back button, VoiceOver's escape gesture and a link that opens another screen. */
  onClose: () => void;
  /** Called after `visible` has become false, once the platform can present another modal. */
  onClosed?: () => void;
  children: ReactNode;
};

/** An edge-to-edge native modal that dismisses the keyboard and shows toasts above its content. */
export function ModalWindow({
  visible = true,
  isClosing = false,
  onClose,
  onClosed,
  children,
  ...modalProps
}: ModalWindowProps) {
  // Undefined outside the navigator.
  const navigation = use(NavigationContext);
  const isOpen = visible && !isClosing;
  const wasVisible = useRef(visible);
  const requestClose = useEffectEvent(onClose);
  const notifyClosed = useEffectEvent(() => onClosed?.());

  // A layout effect runs before an `autoFocus` input among `children` receives the focus.
  useLayoutEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  // When a screen is covered, iOS keeps its modal on top and Android removes it without an event.
  useEffect(
    () => (isOpen ? navigation?.addListener('blur', () => requestClose()) : undefined),
    [navigation, isOpen],
  );

  // Android has no `onDismiss`, and can present a modal at any time.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !visible) notifyClosed();
    wasVisible.current = visible;
  }, [visible]);

  return (
    <Modal
      {...modalProps}
      visible={visible}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      {/* A flattened view would not receive the escape gesture from its children. */}
      <View collapsable={false} onAccessibilityEscape={onClose} style={styles.content}>
        {children}
        {isOpen && <ToastView />}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
