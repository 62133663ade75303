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
const CURRENCY_SYMBOL_BEFORE_DIGIT = /[₹$€£¥]\s?(?=\d)/g;

function normalizeText(text: string): string {
  return convertDigitsToAscii(text.normalize('NFC').toLowerCase())
    .replace(/[−×÷‘’“”]/g, (character) => KEYBOARD_EQUIVALENTS[character] ?? character)
    .replace(CURRENCY_SYMBOL_BEFORE_DIGIT, '');
}

/** Puts one space before every word, number and symbol: `rice(5kg)` → ` rice ( 5 kg )`. */
function delimitTokens(text: string): string {
  return ` ${text}`.replace(STANDALONE_TOKEN, ' $& ').replace(/\s+/g, ' ').trimEnd();
}

/** Builds the stored text that the terms of `parseSearchTerms` are matched against. */
export function buildSearchText(parts: (string | number | null)[]): string {
  const text = normalizeText(parts.join(' '));
  return delimitTokens(text.replace(GROUPED_INTEGER, (digits) => digits.replaceAll(',', '')));
}

/**
 * Returns one term for each word of `query`. A record matches when its search text contains every
 * term. A term starts with a space, so it matches only at the start of a word.
 */
export function parseSearchTerms(query: string): string[] {
  // A query can end in the middle of a grouped number, so every comma after a digit is dropped.
  const words = normalizeText(query).replace(/(\d),/g, '$1').split(/\s+/);
  return words.filter(Boolean).map(delimitTokens);
}
