import type { Schemas } from '@/lib/api/client';

export const MAX_LINE_QUANTITY = 99;
export const MAX_LINE_COUNT = 50;

/** `name` identifies the dish to the customer after the merchant has deleted it from the menu. */
export type CartLine = { itemId: string; name: string; qty: number };

/** `unitPriceFen` is undefined when the dish is sold out or deleted. */
type PricedCartLine = CartLine & { unitPriceFen?: number; imageUrl?: string };

export type PricedCart = { lines: PricedCartLine[]; itemsFen: number };

/** Returns `lines` with `line` replaced or appended; a `qty` of 0 removes it. */
export function setCartLine(lines: readonly CartLine[], line: CartLine): CartLine[] {
  if (line.qty <= 0) return lines.filter(({ itemId }) => itemId !== line.itemId);
  const limitedLine = {
    itemId: line.itemId,
    name: line.name,
    qty: Math.min(line.qty, MAX_LINE_QUANTITY),
  };
  const index = lines.findIndex(({ itemId }) => itemId === line.itemId);
  if (index >= 0)
    return lines.map((current, currentIndex) => (currentIndex === index ? limitedLine : current));
  return lines.length < MAX_LINE_COUNT ? [...lines, limitedLine] : [...lines];
}

export function countCartItems(lines: readonly CartLine[]): number {
  return lines.reduce((count, line) => count + line.qty, 0);
}

/** Prices `lines` from the current `menu` for display. The amount to pay comes from the server's quote. */
export function priceCart(
  lines: readonly CartLine[],
  menu: readonly Schemas['MenuItem'][],
): PricedCart {
  const pricedLines = lines.map((line) => {
    const item = menu.find(({ id }) => id === line.itemId);
    return {
      ...line,
      name: item?.name ?? line.name,
      unitPriceFen: item?.available ? item.priceFen : undefined,
      imageUrl: item?.imageUrl,
    };
  });
  const itemsFen = pricedLines.reduce((sum, line) => sum + (line.unitPriceFen ?? 0) * line.qty, 0);
  return { lines: pricedLines, itemsFen };
}
