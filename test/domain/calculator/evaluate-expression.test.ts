import { evaluateExpression } from '@/domain/calculator/evaluate-expression';
import { formatPlainResult } from '@/domain/calculator/format-expression';
import { tokenizeExpression } from '@/domain/calculator/tokenize-expression';

function evaluateText(expressionText, angleMode = 'deg') {
  const evaluation = evaluateExpression(tokenizeExpression(expressionText), angleMode);
  return evaluation.ok ? formatPlainResult(evaluation.value) : evaluation.errorCode;
}

const DEGREE_CASES = {
  'follows operator precedence': { '12+7×3': '33', '340+65×14': '1250', '8−3−2': '3' },
  'leaves no binary residue': { '0.1+0.2': '0.3', '74310.58−74309.71': '0.87', '1−0.7−0.3': '0' },
  'leaves no rounding residue': {
    '1÷7×7−1': '0',
    '√(3)²−3': '0',
    '(1000000÷3−333333)×3−1': '0',
    'sin(30)−0.5': '0',
    'sin(37)²+cos(37)²−1': '0',
  },
  'passes no residue through a function': {
    'acos(2cos(60))': '0',
    'ln(1÷3×3)': '0',
    '(10÷3×3)!': '3628800',
    'ln(e^3)!': '6',
    '(−2)^(1÷3×9)': '-8',
  },
  'is exact at special angles': {
    'sin(360)': '0',
    'cos(270)': '0',
    'sin(30)': '0.5',
    'tan(45)': '1',
  },
  'keeps small values': { '10^−30+10^−30': '2e-30', '1+10^−30−1': '1e-30', '0+10^−99': '1e-99' },
  'rejects every pole': {
    'tan(90)': 'undefined',
    'tan(270)': 'undefined',
    'tan(−90)': 'undefined',
  },
  'takes a whole-term percentage of the running total': {
    '500−10%+18%': '531',
    '40+(200−25%)': '190',
    '100+100+10%': '220',
  },
  'takes any other percentage as a hundredth': {
    '300×15%': '45',
    '60÷20%': '300',
    '(3+4)%': '0.07',
    '50+50×10%': '55',
    '50+10%×50': '55',
    '200×−10%': '-20',
    '−10%': '-0.1',
  },
  'binds power before unary minus and to the right': {
    '−3²': '-9',
    '−2^−2': '-0.25',
    '2^3^2': '512',
  },
  'applies postfix operators left to right, before power': {
    '4^50%': '2',
    '50%²': '0.25',
    '3²²': '81',
    '2²^3': '64',
    '3²!': '362880',
  },
  'treats implicit multiplication as ×': {
    '3(2+2)': '12',
    '10+(4)5': '30',
    '2e+3': '8.43656365692',
    '8÷2(2+2)': '16',
  },
  'closes open brackets': { '3×(4+5': '27', 'log(1000': '3' },
  'rejects undefined values': {
    '5÷0': 'undefined',
    '0^0': 'undefined',
    '0^−1': 'undefined',
    'asin(2)': 'undefined',
    '2.5!': 'undefined',
    '(−8)^0.5': 'undefined',
    'log(0)': 'undefined',
    'ln(−1)': 'undefined',
    '√(−4)': 'undefined',
  },
  'rejects values past 1e308': {
    '8888^8888': 'overflow',
    '171!': 'overflow',
    '10^308×10÷10': 'overflow',
  },
  'handles extreme magnitudes': { 'sin(10^35)': 'undefined', '10^−400': '0', 'atan(99!)': '90' },
  'uses exponent form from 1e12 and below 1e-9': {
    '10^18×150': '1.5e+20',
    '999999999999+1': '1e+12',
    '999999999998+1': '999999999999',
    '1÷10^10': '1e-10',
    '1÷10^9': '0.000000001',
  },
  'rejects incomplete expressions': {
    '5+': 'syntax',
    'sin(': 'syntax',
    '×5': 'syntax',
    '5××2': 'syntax',
    '5)': 'syntax',
  },
};

describe.each(Object.entries(DEGREE_CASES))('%s', (_rule, cases) => {
  test.each(Object.entries(cases))('%s gives %s', (expressionText, expected) => {
    expect(evaluateText(expressionText)).toBe(expected);
  });
});

test.each([
  ['sin(3π)', '0'],
  ['sin(10^−20)', '1e-20'],
  ['tan(3π÷2)', 'undefined'],
  ['sin(π÷6)−0.5', '0'],
  ['sin(1)', '0.841470984808'],
  ['4atan(1)', '3.14159265359'],
])('in radians, %s gives %s', (expressionText, expected) => {
  expect(evaluateText(expressionText, 'rad')).toBe(expected);
});

test('evaluates the deepest nesting that fits the length limit', () => {
  expect(evaluateText(`${'('.repeat(497)}1+2`)).toBe('3');
});
