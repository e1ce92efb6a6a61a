/** Trims what the server trims. Go also treats U+0085 as whitespace, which String.trim does not. */
export function trimText(text: string): string {
  return text.replace(/^[\s\u0085]+|[\s\u0085]+$/g, '');
}

/** Counts Unicode code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return Array.from(trimText(text)).length;
}

/** Joins the non-empty parts of a metadata line with middle dots. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
