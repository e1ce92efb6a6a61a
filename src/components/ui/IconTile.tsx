import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Hue } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import type { IconName } from './Icon';

type IconTileProps = { icon: IconName; hue?: Hue; size?: number; style?: StyleProp<ViewStyle> };

export function IconTile({ icon, hue = 'violet', size = 44, style }: IconTileProps) {
  const { foreground, background } = useTheme().hues[hue];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.28, backgroundColor: background },
        style,
      ]}
    >
      <Ionicons name={icon} size={Math.round(size / 2)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
