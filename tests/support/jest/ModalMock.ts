import { createElement, useEffect, useRef } from 'react';
import { Platform, type ModalProps } from 'react-native';

/** Unlike the preset's mock, this one calls `onDismiss` on iOS, as the native view does. */
export function ModalMock({ visible = true, onDismiss, ...props }: ModalProps) {
  const wasVisible = useRef(visible);

  useEffect(() => {
    if (Platform.OS === 'ios' && wasVisible.current && !visible) onDismiss?.();
    wasVisible.current = visible;
  });

  return visible ? createElement('Modal', props) : null;
}
