const KEY_LABELS: Record<string, string> = {
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Multiply',
  '÷': 'Divide',
  '=': 'Equals',
  '%': 'Percent',
  '.': 'Decimal point',
  '(': 'Brackets',
  ')': 'Brackets',
  '√(': 'Square root',
  'sin(': 'Sine',
  C: 'Clear',
};

/** Converts `sin(30)=` to the accessible names of its keys. */
export function listKeyLabels(keysText: string): string[] {
  return Array.from(keysText.matchAll(/sin\(|√\(|./g), ([key]) => KEY_LABELS[key] ?? key);
}
