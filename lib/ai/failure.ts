import { AppError } from '@/lib/errors/app-error';

/** Trouble with one question. The next may well go through. */
const QUESTION_FAILURES = [
  'blocked',
  'recitation',
  'cutOff',
  'invalidReply',
  'unreadable',
  'photoMissing',
] as const;

export type AiFailure =
  | (typeof QUESTION_FAILURES)[number]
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

export const concernsOneQuestion = ({ failure }: AiError): boolean =>
  QUESTION_FAILURES.some((kind) => kind === failure);
