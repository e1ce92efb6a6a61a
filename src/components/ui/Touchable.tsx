import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { PRESSED_OPACITY } from '@/constants/theme';

type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** A Pressable with the button role and the app's pressed feedback. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable {...props} role={role} style={({ pressed }) => [style, pressed && styles.pressed]} />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: PRESSED_OPACITY } });
