import type { EditKey } from '@/domain/calculator/input-reducer';

export type KeyVariant =
  'digit' | 'operator' | 'modifier' | 'function' | 'activeFunction' | 'clear' | 'equals';

export type KeyDefinition = {
  id: EditKey | 'equals' | 'inverse';
  variant: KeyVariant;
  /** The font has no ʸ or ˣ, so an exponent is drawn as smaller raised text. */
  legend: [text: string, exponent?: string];
  accessibilityLabel: string;
};

function defineDigit(id: EditKey, accessibilityLabel: string = id): KeyDefinition {
  return { id, variant: 'digit', legend: [id], accessibilityLabel };
}

function defineOperator(id: EditKey, accessibilityLabel: string): KeyDefinition {
  return { id, variant: 'operator', legend: [id], accessibilityLabel };
}

function defineFunction(
  id: KeyDefinition['id'],
  legend: KeyDefinition['legend'],
  accessibilityLabel: string,
): KeyDefinition {
  return { id, variant: 'function', legend, accessibilityLabel };
}

export const STANDARD_KEYS: KeyDefinition[] = [
  { id: 'clear', variant: 'clear', legend: ['C'], accessibilityLabel: 'Clear' },
  { id: 'bracket', variant: 'modifier', legend: ['( )'], accessibilityLabel: 'Brackets' },
  { id: '%', variant: 'modifier', legend: ['%'], accessibilityLabel: 'Percent' },
  defineOperator('÷', 'Divide'),
  defineDigit('7'),
  defineDigit('8'),
  defineDigit('9'),
  defineOperator('×', 'Multiply'),
  defineDigit('4'),
  defineDigit('5'),
  defineDigit('6'),
  defineOperator('−', 'Minus'),
  defineDigit('1'),
  defineDigit('2'),
  defineDigit('3'),
  defineOperator('+', 'Plus'),
  { id: 'negate', variant: 'digit', legend: ['±'], accessibilityLabel: 'Change sign' },
  defineDigit('0'),
  defineDigit('.', 'Decimal point'),
  { id: 'equals', variant: 'equals', legend: ['='], accessibilityLabel: 'Equals' },
];

const INVERSE_KEY = defineFunction('inverse', ['Inv'], 'Inverse functions');

const COMMON_SCIENTIFIC_KEYS = [
  defineFunction('√(', ['√'], 'Square root'),
  defineFunction('²', ['x', '2'], 'Square'),
  defineFunction('^', ['x', 'y'], 'Power'),
  defineFunction('π', ['π'], 'Pi'),
  defineFunction('e', ['e'], 'Euler’s number'),
  defineFunction('!', ['n!'], 'Factorial'),
];

export const SCIENTIFIC_KEYS: KeyDefinition[] = [
  INVERSE_KEY,
  defineFunction('sin(', ['sin'], 'Sine'),
  defineFunction('cos(', ['cos'], 'Cosine'),
  defineFunction('tan(', ['tan'], 'Tangent'),
  defineFunction('log(', ['log'], 'Logarithm'),
  defineFunction('ln(', ['ln'], 'Natural logarithm'),
  ...COMMON_SCIENTIFIC_KEYS,
];

export const INVERSE_SCIENTIFIC_KEYS: KeyDefinition[] = [
  { ...INVERSE_KEY, variant: 'activeFunction' },
  defineFunction('asin(', ['asin'], 'Inverse sine'),
  defineFunction('acos(', ['acos'], 'Inverse cosine'),
  defineFunction('atan(', ['atan'], 'Inverse tangent'),
  defineFunction('10^', ['10', 'x'], 'Power of ten'),
  defineFunction('e^', ['e', 'x'], 'Power of e'),
  ...COMMON_SCIENTIFIC_KEYS,
];
