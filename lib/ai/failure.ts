import { AppError } from '@/lib/errors/app-error';

/** Trouble with one reply. The next question may well go through. */
const REPLY_FAILURES = ['blocked', 'recitation', 'cutOff', 'invalidReply', 'unreadable'] as const;

export type AiFailure =
  | (typeof REPLY_FAILURES)[number]
  | 'noKey'
  | 'keyInvalid'
  | 'keyForbidden'
  | 'region'
  | 'badRequest'
  | 'offline'
  | 'timeout'
  | 'cancelled'
  | 'minuteQuota'
  | 'dayQuota'
  | 'noQuota'
  | 'overloaded'
  | 'modelRetired'
  | 'unexpectedStatus';

/** It never has a `cause`: the errors of an HTTP client hold the request, key included. */
export class AiError extends AppError {
  constructor(
    readonly failure: AiFailure,
    /** How long Google asked us to wait, if it said. */
    readonly retryAfterMs?: number,
  ) {
    super(`ai.errors.${failure}`);
  }
}

export const concernsOneReply = ({ failure }: AiError): boolean =>
  REPLY_FAILURES.some((kind) => kind === failure);
