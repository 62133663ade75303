import * as fc from 'fast-check';

import { createCalculation, createResultToken } from '@/domain/calculator/calculation';
import { formatExpression } from '@/domain/calculator/format-expression';
import { applyKey, EMPTY_INPUT, insertTokens } from '@/domain/calculator/input-reducer';
import { isToken, SYMBOL_TOKENS } from '@/domain/calculator/token';
import { PROPERTY_SEED, RUPEES } from '@/test/support/constants';

function pressKey(input, key, angleMode) {
  if (key !== '=') return applyKey(input, key).value ?? input;
  const calculation = createCalculation(input.tokens, angleMode);
  return calculation
    ? { tokens: [createResultToken(calculation.value)], status: 'evaluated' }
    : input;
}

/** `keysText` lists keys separated by spaces. */
function pressKeys(keysText) {
  return keysText.split(' ').reduce((input, key) => pressKey(input, key, 'deg'), EMPTY_INPUT);
}

function formatInput({ tokens }) {
  return formatExpression(tokens, RUPEES);
}

const KEY_CASES = {
  'keeps the unrounded value of a reused result': { '2 0 0 ÷ 3 = × 3 =': '200' },
  'reuses a result as one operand': {
    '2 − 5 = ²': '(−3)²',
    '2 − 5 = ² =': '9',
    '1 0 ^ 1 8 × 1 5 0 = ÷ 3 =': '5e+19',
  },
  'starts again with a digit after =': { '2 + 3 = 7': '7' },
  'continues with an operator after =': { '2 + 3 = × 2': '5 × 2' },
  'replaces an operator with the next': {
    '5 + × 2': '5 × 2',
    '5 + − 2': '5 − 2',
    '5 × − + 2': '5 + 2',
  },
  'takes − as a sign after ×, ÷ and ^': {
    '5 × − 2': '5 × −2',
    '5 ÷ − 2': '5 ÷ −2',
    '5 ^ − − 2': '5^−2',
  },
  'ignores an operator with no operand before it': { '× 5': '5', 'bracket % + 5': '(5' },
  'ignores a second decimal point': { '1 . 5 . 0': '1.50', '. 5': '0.5' },
  'drops leading zeros': { '0 0 7': '7' },
  'closes a bracket only after an operand': {
    'bracket bracket 2 bracket bracket': '((2))',
    'bracket 2 + bracket': '(2 + (',
    '2 bracket': '2(',
  },
  'negates the last operand': {
    '5 negate': '−5',
    '5 negate negate': '5',
    '5 + 3 negate': '5 − 3',
    '5 − 3 negate': '5 + 3',
    '5 × sin( 3 0 bracket negate': '5 × −sin(30)',
    '2 π negate': '2 × −π',
    '2 + 3 = negate': '−5',
  },
  'deletes a digit, or a function whole': { '1 2 3 backspace': '12', '2 sin( backspace': '2' },
  'shows × before a number that follows an operand': { '5 % 2': '5% × 2', '2 10^ 3': '2 × 10^3' },
  'clears everything': { '1 + 2 clear': '' },
};

describe.each(Object.entries(KEY_CASES))('%s', (_rule, cases) => {
  test.each(Object.entries(cases))('%s shows %p', (keysText, expected) => {
    expect(formatInput(pressKeys(keysText))).toBe(expected);
  });
});

test.each([
  ['A number can have up to 15 digits', '9 '.repeat(15), '9'],
  ['A calculation can have up to 500 characters', '1 + '.repeat(250), '1'],
  ['A calculation can have up to 20 functions and powers', 'sin( '.repeat(20), 'cos('],
])('refuses a key with "%s"', (message, keysText, key) => {
  expect(applyKey(pressKeys(keysText.trim()), key)).toEqual({ ok: false, message });
});

test.each([
  ['as the next operand after an operator', '5 ×', '5 × 33'],
  ['in place of a complete expression', '5 × 2', '33'],
])('inserts a result %s', (_description, keysText, expected) => {
  const { value: input } = insertTokens(pressKeys(keysText), [createResultToken('33')]);

  expect(formatInput(input)).toBe(expected);
});

test('no key sequence throws or leaves an invalid token', () => {
  const symbolKeys = SYMBOL_TOKENS.map(({ text }) => text).filter((text) => text !== ')');
  const commandKeys = ['=', 'backspace', 'bracket', 'negate', '10^', 'e^'];
  const anyKey = fc.oneof(
    ...[[...'0123456789.'], symbolKeys, commandKeys].map((keys) => fc.constantFrom(...keys)),
  );
  const keySequence = fc.array(anyKey, { maxLength: 30, size: 'max' });

  fc.assert(
    fc.property(keySequence, fc.constantFrom('deg', 'rad'), (keys, angleMode) => {
      let input = EMPTY_INPUT;
      for (const key of keys) {
        input = pressKey(input, key, angleMode);
        const preview = pressKey(input, '=', angleMode);
        expect(preview.tokens.every(isToken)).toBe(true);
      }
    }),
    { seed: PROPERTY_SEED, numRuns: 1500 },
  );
});
