import { useState } from 'react';
import type { TextInput } from 'react-native';
import type { z } from 'zod';

type TextName<Values> = { [K in keyof Values]: string extends Values[K] ? K : never }[keyof Values];

export interface Form<Values, Output> {
  values: Values;
  /** Each field's first problem. Empty until a submit fails, then kept current while typing. */
  errors: Partial<Record<keyof Values, string>>;
  /** True while any value differs from the initial one. */
  dirty: boolean;
  set<K extends keyof Values>(name: K, value: Values[K]): void;
  /** Props to spread on a text field. */
  field(name: TextName<Values>): {
    value: string;
    error: string | undefined;
    onChangeText(text: string): void;
    ref(input: TextInput | null): void;
  };
  /** Calls `onValid` with the schema's output, or shows the errors and goes to the first. */
  submit(onValid: (output: Output) => void): void;
}

/** Holds values as they are typed, and checks them with the schema that the server also uses. */
export function useForm<Values extends object, Output>(
  schema: z.ZodType<Output>,
  initial: Values,
): Form<Values, Output> {
  const [start] = useState(initial);
  const [values, setValues] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const [inputs] = useState(() => new Map<PropertyKey, TextInput | null>());

  const result = schema.safeParse(values);
  const errors: Form<Values, Output>['errors'] = {};
  for (const { path, message } of (submitted && result.error?.issues) || []) {
    errors[path[0] as keyof Values] ??= message;
  }
  const set = (name: keyof Values, value: unknown): void =>
    setValues((before) => ({ ...before, [name]: value }));

  // On a small screen the field at fault may be out of view, and the button would seem dead.
  const refuse = ({ issues }: z.ZodError): void => {
    setSubmitted(true);
    const [, first] =
      [...inputs].find(([name]) => issues.some(({ path }) => path[0] === name)) ?? [];
    first?.focus();
  };

  return {
    values,
    errors,
    dirty: JSON.stringify(values) !== JSON.stringify(start),
    set,
    field: (name) => ({
      value: values[name] as string,
      error: errors[name],
      onChangeText: (text) => set(name, text),
      ref: (input) => void inputs.set(name, input),
    }),
    submit: (onValid) => (result.success ? onValid(result.data) : refuse(result.error)),
  };
}
