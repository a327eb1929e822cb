import type * as v from 'valibot';

export const FUNCTIONS_REGION = 'europe-west1';

/** `response` exists only at the type level. */
type Contract<Schema, Response> = { schema: Schema; response?: Response };

/** Curried so that `Response` is explicit while `Schema` is inferred. */
export function defineContract<Response = null>() {
  return <Schema extends v.GenericSchema>(schema: Schema): Contract<Schema, Response> => ({
    schema,
  });
}
