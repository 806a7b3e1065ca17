import { AppError } from '../Domain/AppError';

const TRANSIENT_CODES = ['timeout', 'server_error', 'rate_limited'];
const RUN_ERROR_CODES = [
  'cancelled',
  'invalid_token',
  'password_required',
  'site_not_found',
  'site_unreachable',
  'subscription_ended',
];
// Only an event resolves these: a connection, the user's password or a renewed subscription.
const CODES_WITHOUT_BACKOFF = [
  'cancelled',
  'offline',
  'password_required',
  'subscription_ended',
];

export const getErrorCode = error =>
  error instanceof AppError ? error.code : 'unexpected_error';

/** Whether the error concerns the whole run, as opposed to the record that was being sent. */
export const isRunError = error =>
  RUN_ERROR_CODES.includes(getErrorCode(error));

/** Whether sending the same record again would fail in the same way. */
export const isRejection = error =>
  error instanceof AppError && !TRANSIENT_CODES.includes(error.code);

export const shouldRetryWithBackoff = errorCode =>
  !CODES_WITHOUT_BACKOFF.includes(errorCode);
