import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { fonts, type ColorName } from '@/constants/theme';
import { formatAmount } from '@/lib/money';

import { Text } from './Text';

const SIZES = {
  small: { amount: 15, affix: 11, lineHeight: 20 },
  regular: { amount: 18, affix: 12, lineHeight: 24 },
  medium: { amount: 22, affix: 14, lineHeight: 30 },
  large: { amount: 28, affix: 15, lineHeight: 36 },
} as const;

export type PriceUnit = 'total' | 'hour' | 'day' | 'month' | 'year' | 'piece';

type PriceProps = {
  /** Without an amount the price reads "Negotiable". */
  fen: number | undefined;
  /** The upper end of a range. */
  maxFen?: number;
  unit?: PriceUnit;
  size?: keyof typeof SIZES;
  color?: ColorName;
  /** For a narrow card: shows a range as its lower end only, and shrinks the text to one line. */
  shortensRange?: boolean;
  style?: StyleProp<TextStyle>;
};

export function Price({
  fen,
  maxFen,
  unit = 'total',
  size = 'regular',
  color = 'price',
  shortensRange = false,
  style,
}: PriceProps) {
  const { t } = useTranslation('common');
  const { amount, affix, lineHeight } = SIZES[size];
  if (fen === undefined) {
    return (
      <Text color={color} weight="bold" style={[{ fontSize: amount - 2, lineHeight }, style]}>
        {t('price.negotiable')}
      </Text>
    );
  }
  const isRange = maxFen !== undefined && maxFen > fen;
  const isShortened = isRange && shortensRange;
  const suffix =
    (unit === 'total' ? '' : t(`price.unitSuffix.${unit}`)) +
    (isShortened ? t('price.fromSuffix') : '');
  return (
    <Text
      color={color}
      numberOfLines={shortensRange ? 1 : undefined}
      adjustsFontSizeToFit={shortensRange}
      style={[styles.amount, { fontSize: amount, lineHeight }, style]}
    >
      <NativeText style={{ fontSize: affix }}>¥</NativeText>
      {isRange && !isShortened ? `${formatAmount(fen)}–${formatAmount(maxFen)}` : formatAmount(fen)}
      {suffix !== '' && <NativeText style={{ fontSize: affix }}>{suffix}</NativeText>}
    </Text>
  );
}

const styles = StyleSheet.create({ amount: { fontFamily: fonts.numericBold } });
