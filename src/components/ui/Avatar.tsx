import { StyleSheet, View } from 'react-native';

import { RemoteImage } from '@/components/media/RemoteImage';
import { radius, type Hue } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

const HUES: Hue[] = ['violet', 'blue', 'orange', 'pink', 'green', 'indigo'];

type AvatarProps = { name: string; url?: string; size?: number };

/** The user's picture, or the first character of `name` on a colour derived from it. */
export function Avatar({ name, url, size = 40 }: AvatarProps) {
  const initial = Array.from(name.trim())[0]?.toUpperCase() ?? '';
  const hue = HUES[(initial.codePointAt(0) ?? 0) % HUES.length] ?? 'violet';
  const { foreground, background } = useTheme().hues[hue];
  return (
    <RemoteImage
      url={url}
      style={{ width: size, height: size, borderRadius: radius.full }}
      fallback={
        <View aria-hidden style={[styles.initial, { backgroundColor: background }]}>
          <Text
            weight="semibold"
            allowFontScaling={false}
            style={{ color: foreground, fontSize: size * 0.42, lineHeight: size * 0.6 }}
          >
            {initial}
          </Text>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  initial: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
