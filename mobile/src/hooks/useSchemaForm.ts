import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as v from 'valibot';

/** A form whose fields hold `Values`, as typed, and whose submit handler receives `Output`. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Values, Output>,
  initialValues: NoInfer<Values>,
  { shouldFocusError = true } = {},
) {
  const form = useForm<Values, unknown, Output>({
    // `valibotResolver` would add valibot's CommonJS build to the phone bundles as a second copy.
    resolver: standardSchemaResolver(schema),
    defaultValues: initialValues as DefaultValues<Values>,
    shouldFocusError,
  });
  // The library revalidates only the changed field, which leaves a cross-field error on another.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ isSubmitted, name }) {
          if (isSubmitted && name) void form.trigger();
        },
      }),
    [form],
  );
  return form;
}
