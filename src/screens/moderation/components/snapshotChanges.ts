import { diffChars } from 'diff';

import type { Schemas } from '@/lib/api/client';
import { formatMoney } from '@/lib/money';
import { formatPhone } from '@/lib/phone';
import { joinDetails } from '@/lib/text';
import { i18n } from '@/locales/i18n';

type Snapshot = Schemas['ContentSnapshot'];

export type ChangePart = { kind: 'kept' | 'removed' | 'added'; text: string };

export type FieldChange = {
  field: 'title' | 'text' | 'category' | 'price' | 'phone' | 'area' | 'location' | 'images';
  parts: ChangePart[];
};

/** The unchanged characters shown on each side of a change. */
const CONTEXT_LENGTH = 12;
/** Beyond this many edits the text counts as rewritten: a character diff would be slow and unreadable. */
const MAX_EDIT_LENGTH = 200;

function formatCategory({ category, propertyDeal }: Snapshot): string {
  return joinDetails(
    category && i18n.t(`common:category.${category}`),
    propertyDeal && i18n.t(`common:propertyDeal.${propertyDeal}`),
  );
}

function formatPrice({ priceFen, priceMaxFen, priceUnit }: Snapshot): string {
  const amounts = [priceFen, priceMaxFen].filter((fen) => fen !== undefined);
  const hasSuffix = priceUnit !== undefined && priceUnit !== 'total';
  const suffix = hasSuffix ? i18n.t(`common:price.unitSuffix.${priceUnit}`) : '';
  return amounts.map((fen) => formatMoney(fen)).join('–') + suffix;
}

function formatLocation({ lat, lng }: Snapshot): string {
  return lat === undefined || lng === undefined ? '' : `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

function compareValues(before = '', after = ''): ChangePart[] {
  if (before === after) return [];
  const absent = i18n.t('moderation:changes.empty');
  return [
    { kind: 'removed', text: before || absent },
    { kind: 'kept', text: ' → ' },
    { kind: 'added', text: after || absent },
  ];
}

function shortenContext(text: string, isFirst: boolean, isLast: boolean): string {
  const characters = Array.from(text);
  const head = isFirst ? [] : characters.slice(0, CONTEXT_LENGTH);
  const tail = isLast ? [] : characters.slice(-CONTEXT_LENGTH);
  return head.length + tail.length < characters.length ? [...head, '…', ...tail].join('') : text;
}

function compareTexts(before = '', after = ''): ChangePart[] {
  if (before === after) return [];
  const edits = diffChars(before, after, { maxEditLength: MAX_EDIT_LENGTH });
  if (!edits) return compareValues(before, after);
  return edits.map(({ added, removed, value }, index) => {
    if (added) return { kind: 'added', text: value };
    if (removed) return { kind: 'removed', text: value };
    return { kind: 'kept', text: shortenContext(value, index === 0, index === edits.length - 1) };
  });
}

function compareImages(before: string[], after: string[]): ChangePart[] {
  if (before.join() === after.join()) return [];
  const addedCount = after.filter((url) => !before.includes(url)).length;
  const removedCount = before.filter((url) => !after.includes(url)).length;
  const summary = joinDetails(
    addedCount > 0 && i18n.t('moderation:changes.imagesAdded', { count: addedCount }),
    removedCount > 0 && i18n.t('moderation:changes.imagesRemoved', { count: removedCount }),
  );
  return [{ kind: 'kept', text: summary || i18n.t('moderation:changes.imagesReordered') }];
}

/** Lists the fields that differ between two versions of a target. */
export function findSnapshotChanges(before: Snapshot, after: Snapshot): FieldChange[] {
  const compareFormatted = (format: (snapshot: Snapshot) => string | undefined) =>
    compareValues(format(before), format(after));
  const changes: FieldChange[] = [
    { field: 'title', parts: compareValues(before.title, after.title) },
    { field: 'category', parts: compareFormatted(formatCategory) },
    { field: 'price', parts: compareFormatted(formatPrice) },
    { field: 'text', parts: compareTexts(before.text, after.text) },
    { field: 'images', parts: compareImages(before.imageUrls, after.imageUrls) },
    {
      field: 'phone',
      parts: compareFormatted(({ contactPhone }) => contactPhone && formatPhone(contactPhone)),
    },
    { field: 'area', parts: compareValues(before.areaName, after.areaName) },
    { field: 'location', parts: compareFormatted(formatLocation) },
  ];
  return changes.filter(({ parts }) => parts.length > 0);
}
