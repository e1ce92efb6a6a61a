type TextSegment = { text: string; isMatch: boolean };

/** The server's normalization: NFKC, lower case and no whitespace. */
function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '');
}

/** Splits `text` into consecutive segments and marks those that match a term of `query`. */
export function splitByMatches(text: string, query: string): TextSegment[] {
  const characters = Array.from(text);
  const normalizedCharacters = characters.map(normalizeText);
  const normalizedText = normalizedCharacters.join('');
  // Maps each code unit of normalizedText to the index of the character that produced it.
  const characterIndexes = normalizedCharacters.flatMap((normalized, index) =>
    Array<number>(normalized.length).fill(index),
  );
  const isMatched = characters.map(() => false);

  for (const term of query.split(/\s+/).map(normalizeText).filter(Boolean)) {
    for (
      let start = normalizedText.indexOf(term);
      start >= 0;
      start = normalizedText.indexOf(term, start + 1)
    ) {
      const matchedIndexes = characterIndexes.slice(start, start + term.length);
      isMatched.fill(true, Math.min(...matchedIndexes), Math.max(...matchedIndexes) + 1);
    }
  }

  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = isMatched[index] === true;
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}
