import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import type * as v from 'valibot';

/** A form whose fields hold `Values`, as typed, and whose submit handler receives `Output`. */
export function useSchemaForm<Values extends FieldValues, Output>(
  schema: v.GenericSchema<Values, Output>,
  initialValues: NoInfer<Values>,
) {
  return useForm<Values, unknown, Output>({
    resolver: valibotResolver(schema),
    // Otherwise the resolver skips the cross-field checks while any one field is invalid.
    criteriaMode: 'all',
    defaultValues: initialValues as DefaultValues<Values>,
  });
}
