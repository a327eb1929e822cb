import { AppError, ERROR_CODES, type ErrorCode, type ErrorDetails } from '@cortile/domain/common';

const CODE_BY_FIREBASE_CODE: Partial<Record<string, ErrorCode>> = {
  'auth/network-request-failed': 'unavailable',
  'deadline-exceeded': 'unavailable',
  'functions/deadline-exceeded': 'unavailable',
  // The Functions SDK reports a failed connection as `internal`.
  'functions/internal': 'unavailable',
  'functions/unavailable': 'unavailable',
  'not-found': 'not_found',
  'permission-denied': 'not_allowed',
  unauthenticated: 'unauthenticated',
  unavailable: 'unavailable',
};

type FirebaseErrorShape = { code?: string; details?: ErrorDetails & { code?: string } };

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const { code = '', details } = (error ?? {}) as FirebaseErrorShape;
  const serverCode = ERROR_CODES.find((knownCode) => knownCode === details?.code);
  return new AppError(
    serverCode ?? CODE_BY_FIREBASE_CODE[code] ?? 'unknown',
    String(error),
    details,
  );
}
