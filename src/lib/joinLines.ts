/** Joins the non-blank texts with line breaks, as when a transcript follows typed text. */
export function joinLines(...texts: string[]): string {
  return texts
    .map((text) => text.trimEnd())
    .filter(Boolean)
    .join('\n');
}
