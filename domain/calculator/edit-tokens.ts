import {
  CLOSE_BRACKET,
  countUnclosedBrackets,
  isNumeric,
  isOperandEnd,
  MINUS,
  MULTIPLY,
  OPEN_BRACKET,
  PLUS,
  type Token,
} from '@/domain/calculator/token';

/** Inserts × before a number that follows an operand, where it would look like more digits. */
export function appendOperand(tokens: Token[], operand: Token[]): Token[] {
  const needsOperator = isOperandEnd(tokens.at(-1)) && isNumeric(operand[0]);
  return needsOperator ? [...tokens, MULTIPLY, ...operand] : [...tokens, ...operand];
}

/** `character` is a digit or the decimal point. */
export function appendDigit(tokens: Token[], character: string): Token[] {
  const lastToken = tokens.at(-1);
  if (lastToken?.kind !== 'number') {
    return appendOperand(tokens, [{ kind: 'number', text: character === '.' ? '0.' : character }]);
  }
  if (character === '.' && lastToken.text.includes('.')) return tokens;

  const text = (lastToken.text + character).replace(/^0(?=\d)/, '');
  return [...tokens.slice(0, -1), { kind: 'number', text }];
}

/** A second operator replaces the first, except − after ×, ÷ or ^, which is a sign. */
export function appendOperator(tokens: Token[], operator: Token): Token[] {
  const lastToken = tokens.at(-1);
  const isMinus = operator.text === '−';

  if (lastToken?.kind === 'operator') {
    const isSign = isMinus && ['×', '÷', '^'].includes(lastToken.text);
    return isSign ? [...tokens, operator] : appendOperator(tokens.slice(0, -1), operator);
  }
  return isMinus || isOperandEnd(lastToken) ? [...tokens, operator] : tokens;
}

export function appendBracket(tokens: Token[]): Token[] {
  const shouldClose = countUnclosedBrackets(tokens) > 0 && isOperandEnd(tokens.at(-1));
  return [...tokens, shouldClose ? CLOSE_BRACKET : OPEN_BRACKET];
}

export function closeBrackets(tokens: Token[]): Token[] {
  return [...tokens, ...Array.from({ length: countUnclosedBrackets(tokens) }, () => CLOSE_BRACKET)];
}

/** Returns where the last operand starts, or `tokens.length` when it is still to be typed. */
function findLastOperandIndex(tokens: Token[]): number {
  if (!isOperandEnd(tokens.at(-1))) return tokens.length;

  let depth = 0;
  for (let index = tokens.length - 1; index > 0; index--) {
    const kind = tokens[index]?.kind;
    if (kind === 'close') depth++;
    if (kind === 'open') depth--;
    if (depth === 0 && kind !== 'postfix') return index;
  }
  return 0;
}

/** Toggles the sign at the end of `prefix`: `5+` ↔ `5−` and `5×` ↔ `5×−`. */
function toggleSign(prefix: Token[]): Token[] {
  const lastToken = prefix.at(-1);
  const rest = prefix.slice(0, -1);

  if (lastToken?.text === '+') return [...rest, MINUS];
  if (lastToken?.text === '−') return isOperandEnd(rest.at(-1)) ? [...rest, PLUS] : rest;
  return isOperandEnd(lastToken) ? [...prefix, MULTIPLY, MINUS] : [...prefix, MINUS];
}

export function negateLastOperand(tokens: Token[]): Token[] {
  const lastToken = tokens.at(-1);
  if (lastToken?.kind === 'result') {
    const text = lastToken.text.startsWith('-') ? lastToken.text.slice(1) : `-${lastToken.text}`;
    return [...tokens.slice(0, -1), { kind: 'result', text }];
  }
  const operandIndex = findLastOperandIndex(tokens);
  return [...toggleSign(tokens.slice(0, operandIndex)), ...tokens.slice(operandIndex)];
}

/** Removes one digit of a typed number, or any other token whole. */
export function deleteLastCharacter(tokens: Token[]): Token[] {
  const lastToken = tokens.at(-1);
  const rest = tokens.slice(0, -1);
  if (lastToken?.kind !== 'number' || lastToken.text.length === 1) return rest;
  return [...rest, { kind: 'number', text: lastToken.text.slice(0, -1) }];
}
