import { SECOND_MS } from '@cortile/domain/common';
import type { CallableName, CallableRequest, CallableResponse } from '@cortile/domain';
import { httpsCallable } from 'firebase/functions';
import { toAppError } from '../../utils/toAppError';
import { getDependencies } from '../dependencies';

const DEFAULT_TIMEOUT_MS = 30 * SECOND_MS;

/** Rejects with an `AppError`. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable<CallableRequest<Name>, CallableResponse<Name>>(
    getDependencies().firebase.functions,
    name,
    { timeout: timeoutMs },
  );
  try {
    return (await callable(request)).data;
  } catch (error) {
    throw toAppError(error);
  }
}
