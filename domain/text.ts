/** Counts Unicode code points, as SQLite's length() does. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Joins the non-empty `parts` with the middle dot used in row summaries. */
export function joinDetails(parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function findLongestText(texts: string[]): string {
  return texts.reduce((longest, text) => (text.length > longest.length ? text : longest), '');
}

const MAX_EXCERPT_LENGTH = 48;

export function createExcerpt(text: string): string {
  const characters = Array.from(text);
  return characters.length > MAX_EXCERPT_LENGTH
    ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join('')}…`
    : text;
}
