/** One choice of a selection control. */
export type Option<Value> = { value: Value; label: string; description?: string };

/** The props shared by every single-choice control. */
export type SelectionProps<Value> = {
  options: readonly Option<Value>[];
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
};

export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
