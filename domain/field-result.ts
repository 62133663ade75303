/** The outcome of parsing one input field. `message` is shown to the user beside the field. */
export type FieldResult<Value> = { ok: true; value: Value } | { ok: false; message: string };

export function acceptField<Value>(value: Value): FieldResult<Value> {
  return { ok: true, value };
}

export function rejectField(message: string): FieldResult<never> {
  return { ok: false, message };
}

export function getFieldError(result: FieldResult<unknown>): string | undefined {
  return result.ok ? undefined : result.message;
}

export type FieldErrors<Input> = Partial<Record<keyof Input, string>>;

/** `input` is null when any field has an error. */
export type FormResult<Input, Errors = FieldErrors<Input>> = {
  input: Input | null;
  errors: Errors;
};

export function combineFields<Input extends object>(fields: {
  [Name in keyof Input]: FieldResult<Input[Name]>;
}): FormResult<Input> {
  const values: Partial<Input> = {};
  const errors: FieldErrors<Input> = {};
  for (const name in fields) {
    const field = fields[name];
    if (field.ok) values[name] = field.value;
    else errors[name] = field.message;
  }
  return { input: Object.keys(errors).length === 0 ? (values as Input) : null, errors };
}
