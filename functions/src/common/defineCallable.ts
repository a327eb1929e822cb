import { AppError, callables, FUNCTIONS_REGION, toRecordOrNull } from '@cortile/domain';
import type {
  CallableInput,
  CallableName,
  CallableResponse,
  ErrorCode,
  User,
} from '@cortile/domain';
import { HttpsError, onCall } from 'firebase-functions/v2/https';
import type { CallableRequest, FunctionsErrorCode } from 'firebase-functions/v2/https';
import * as v from 'valibot';
import type { Services } from './services';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  blocked: 'permission-denied',
  invalid_input: 'invalid-argument',
  mail_failed: 'unavailable',
  not_allowed: 'permission-denied',
  not_found: 'not-found',
  rate_limited: 'resource-exhausted',
  too_many: 'resource-exhausted',
  unauthenticated: 'unauthenticated',
};

/** `new` is a signed-in user who has not finished Profile setup. */
type AccountState = 'new' | 'active' | 'suspended';

type Handler<Name extends CallableName, Caller> = (
  services: Services,
  input: CallableInput<Name>,
  caller: Caller,
) => Promise<CallableResponse<Name> extends null ? unknown : CallableResponse<Name>>;

function parseInput<Name extends CallableName>(name: Name, data: unknown): CallableInput<Name> {
  const result = v.safeParse(callables[name].schema, data, { abortEarly: true });
  if (result.success) return result.output;
  const path = v.getDotPath(result.issues[0]) ?? 'data';
  throw new AppError('invalid_input', `Parameter ${path} of ${name} is invalid.`);
}

function defineAuthorizedCallable<Name extends CallableName, Caller>(
  name: Name,
  authorizeCaller: (services: Services, request: CallableRequest) => Caller | Promise<Caller>,
  handler: Handler<Name, Caller>,
) {
  return (getServices: () => Services) =>
    onCall({ region: FUNCTIONS_REGION }, async (request) => {
      try {
        const services = getServices();
        const caller = await authorizeCaller(services, request);
        return (await handler(services, parseInput(name, request.data), caller)) ?? null;
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
        throw new HttpsError(status, error.message, { code: error.code, ...error.details });
      }
    });
}

/** Reads the account on every call: an ID token outlives suspension and deletion by an hour. */
async function authorizeAccount(
  { db }: Services,
  { auth }: CallableRequest,
  allowedStates: readonly AccountState[],
) {
  if (!auth) throw new AppError('unauthenticated', 'The request has no ID token.');
  const user = toRecordOrNull<User>(await db.doc(`users/${auth.uid}`).get());
  const state = user?.status ?? 'new';
  if (state === 'deleted' || !allowedStates.includes(state)) {
    throw new AppError('not_allowed', `Account state ${state} cannot call this function.`);
  }
  return { id: auth.uid, user };
}

async function authorizeActiveUser(services: Services, request: CallableRequest) {
  return (await authorizeAccount(services, request, ['active'])).user as User;
}

/** The default: a callable for active users. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name, User>,
) {
  return defineAuthorizedCallable(name, authorizeActiveUser, handler);
}

async function authorizeModerator(services: Services, request: CallableRequest) {
  const user = await authorizeActiveUser(services, request);
  if (user.role !== 'moderator') {
    throw new AppError('not_allowed', `Role ${user.role} cannot call this function.`);
  }
  return user;
}

export function defineModeratorCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name, User>,
) {
  return defineAuthorizedCallable(name, authorizeModerator, handler);
}

export function defineAccountCallable<Name extends CallableName>(
  name: Name,
  allowedStates: readonly AccountState[],
  handler: Handler<Name, { id: string; user: User | null }>,
) {
  return defineAuthorizedCallable(
    name,
    (services, request) => authorizeAccount(services, request, allowedStates),
    handler,
  );
}

/** Google's front end appends the peer's address to X-Forwarded-For; earlier entries are forgeable. */
function getIpAddress({ rawRequest }: CallableRequest): string {
  const addresses = String(rawRequest.headers['x-forwarded-for'] ?? rawRequest.ip);
  return addresses.slice(addresses.lastIndexOf(',') + 1).trim();
}

export function definePublicCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name, { ipAddress: string }>,
) {
  return defineAuthorizedCallable(
    name,
    (_services, request) => ({ ipAddress: getIpAddress(request) }),
    handler,
  );
}
