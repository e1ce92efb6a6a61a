import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { fonts, typography, type ColorName, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const FONT_WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof FONT_WEIGHTS;
  align?: 'left' | 'center' | 'right';
  /** Sets the text in Inter with tabular figures. */
  numeric?: boolean;
};

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  numeric,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontWeight: FONT_WEIGHTS[weight] },
        numeric && {
          fontFamily: fonts.numeric,
          fontWeight: 'normal',
          fontVariant: ['tabular-nums'],
        },
        style,
      ]}
    />
  );
}
