export const MAX_FEN = 100_000_000_000;

const FEN_PER_YUAN = 100;
const PRICE_PATTERN = /^¥?(\d+|\d{1,3}(?:,\d{3})+)?(?:\.(\d*))?[元块]?$/;

type PriceError = 'invalid' | 'tooPrecise' | 'tooLarge';
type ParsedPrice = { fen: number; error?: never } | { fen?: never; error: PriceError };

/** Converts a typed yuan amount such as `19.9`, `1,280`, `¥20` or `２０元` to fen, using integers only. */
export function parsePrice(input: string): ParsedPrice {
  // Chinese keyboards type 。 for the decimal point. Inner whitespace stays, so "1 2" is not read as 12.
  const normalized = input
    .normalize('NFKC')
    .replace('。', '.')
    .trim()
    .replace(/^¥\s+/, '¥')
    .replace(/\s([元块])$/, '$1');
  const [, yuanDigits = '', fractionDigits = ''] = PRICE_PATTERN.exec(normalized) ?? [];
  if (yuanDigits === '' && fractionDigits === '') return { error: 'invalid' };
  if (/[1-9]/.test(fractionDigits.slice(2))) return { error: 'tooPrecise' };

  const fen = Number(yuanDigits.replaceAll(',', '') + fractionDigits.padEnd(2, '0').slice(0, 2));
  return fen > MAX_FEN ? { error: 'tooLarge' } : { fen };
}

function splitFen(fen: number): { yuan: string; fraction: string } {
  const remainder = fen % FEN_PER_YUAN;
  return {
    yuan: String((fen - remainder) / FEN_PER_YUAN),
    fraction: String(remainder).padStart(2, '0'),
  };
}

/** Formats non-negative fen without the currency sign: 128000 becomes `1,280.00`. */
export function formatAmount(fen: number): string {
  const { yuan, fraction } = splitFen(fen);
  return `${yuan.replace(/\B(?=(\d{3})+$)/g, ',')}.${fraction}`;
}

/** Formats fen for display: 128000 becomes `¥1,280.00`. */
export function formatMoney(fen: number): string {
  return `${fen < 0 ? '-' : ''}¥${formatAmount(Math.abs(fen))}`;
}

/** Formats fen as the initial text of a price field: 2000 becomes `20`, 1990 becomes `19.90`. */
export function formatPriceInput(fen: number | undefined): string {
  if (fen === undefined) return '';
  const { yuan, fraction } = splitFen(fen);
  return fraction === '00' ? yuan : `${yuan}.${fraction}`;
}
