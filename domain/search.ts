import { replaceCurrencyMarkers } from '@/domain/currency';
import { convertDigitsToAscii } from '@/domain/numbers/parse-number';

// Search text is stored in the database, so a change to this normalisation needs a migration.

/** Typographic characters, mapped to what a keyboard types for them. */
const KEYBOARD_EQUIVALENTS: Record<string, string> = {
  '−': '-',
  '×': '*',
  '÷': '/',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

const NUMBER = String.raw`\d+(?:\.\d*)?`;
const ASCII_PUNCTUATION = '[!-/:-@[-`{-~]';
const OTHER_PUNCTUATION = '[·–—…।॥√²π₹€£¥]';
const SURROGATE_PAIR = String.raw`[\ud800-\udbff][\udc00-\udfff]`;
const STANDALONE_TOKEN = new RegExp(
  [NUMBER, ASCII_PUNCTUATION, OTHER_PUNCTUATION, SURROGATE_PAIR].join('|'),
  'g',
);
const GROUPED_INTEGER = /\d{1,3}(?:,\d{2,3})*,\d{3}(?!\d)/g;

function normalizeText(text: string): string {
  const foldedText = convertDigitsToAscii(text.normalize('NFC').toLowerCase());
  return replaceCurrencyMarkers(foldedText, '').replace(
    /[−×÷‘’“”]/g,
    (character) => KEYBOARD_EQUIVALENTS[character] ?? character,
  );
}

function removeDigitCommas(text: string): string {
  return text.replace(/(\d),(?=\d|$)/g, '$1');
}

/** Puts one space before every word, number and symbol: `rice(5kg)` → ` rice ( 5 kg )`. */
function delimitTokens(text: string): string {
  return ` ${text}`.replace(STANDALONE_TOKEN, ' $& ').replace(/\s+/g, ' ').trimEnd();
}

/** Builds the stored text that the terms of `parseSearchTerms` are matched against. */
export function buildSearchText(parts: (string | number | null)[]): string {
  const text = normalizeText(parts.join(' ')).replace(GROUPED_INTEGER, removeDigitCommas);
  // A list such as 12,13 is stored both as its numbers and as a query spells it.
  const listWords = text.split(' ').filter((word) => /\d,\d/.test(word));
  return delimitTokens([text, ...listWords.map(removeDigitCommas)].join(' '));
}

/**
 * Returns one term for each word of `query`. A record matches when its search text contains every
 * term. A term starts with a space, so it matches only at the start of a word.
 */
export function parseSearchTerms(query: string): string[] {
  // A query can end in the middle of a grouped number, so its commas are dropped whatever they
  // group.
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return words.map(removeDigitCommas).map(delimitTokens);
}
