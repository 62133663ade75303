// Runtime checks for stored JSON. A schema library would not fit the Android payload budget.

export type Guard<Value> = (value: unknown) => value is Value;

export function isString(value: unknown): value is string {
  return typeof value === 'string';
}

export function isNumber(value: unknown): value is number {
  return Number.isFinite(value);
}

export function isBoolean(value: unknown): value is boolean {
  return typeof value === 'boolean';
}

export function isOneOf<const Value>(options: readonly Value[]): Guard<Value> {
  return (value): value is Value => options.some((option) => option === value);
}

export function isNullOr<Value>(guard: Guard<Value>): Guard<Value | null> {
  return (value): value is Value | null => value === null || guard(value);
}

export function isArrayOf<Item>(guard: Guard<Item>): Guard<Item[]> {
  return (value): value is Item[] => Array.isArray(value) && value.every(guard);
}

export function hasShape<Shape>(guards: {
  [Key in keyof Shape]-?: Guard<Shape[Key]>;
}): Guard<Shape> {
  return (value): value is Shape =>
    typeof value === 'object' &&
    value !== null &&
    Object.entries<Guard<unknown>>(guards).every(([key, guard]) => guard(Reflect.get(value, key)));
}

/** Returns null when `jsonText` is malformed or its value fails `guard`. */
export function parseJson<Value>(jsonText: string, guard: Guard<Value>): Value | null {
  try {
    const value: unknown = JSON.parse(jsonText);
    return guard(value) ? value : null;
  } catch {
    return null;
  }
}
