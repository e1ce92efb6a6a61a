import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';

import { ApiError } from './errors';

/**
 * Shows the field messages of a 422 on `form` and focuses the first. `formFieldNames` maps a
 * request field to a form field of another name. Returns false if no form field received one.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  formFieldNames: Partial<Record<string, Path<Values>>> = {},
): boolean {
  if (!(error instanceof ApiError) || !error.fields) return false;
  const values = form.getValues();
  const fieldErrors = Object.entries(error.fields)
    .map(([field, message]) => ({ name: formFieldNames[field] ?? field, message }))
    .filter(({ name }) => name in values);
  fieldErrors.forEach(({ name, message }, index) =>
    form.setError(name as Path<Values>, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  return fieldErrors.length > 0;
}
