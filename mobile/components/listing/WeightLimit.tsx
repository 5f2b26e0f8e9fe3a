import type { ComponentProps, ReactElement } from 'react';
import { Field } from '@/components/ui';

export function WeightLimit(field: ComponentProps<typeof Field> & { value: string }): ReactElement {
  const namesUnit = /[a-z]/i.test(field.value);
  return <Field inputMode="decimal" right={namesUnit ? undefined : 'kg'} {...field} />;
}
