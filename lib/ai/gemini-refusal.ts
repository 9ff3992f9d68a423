import { z } from 'zod';

import { AiError, type AiFailure } from './failure';

const detailSchema = z.object({
  reason: z.string().default(''),
  retryDelay: z.string().default(''),
  violations: z.array(z.object({ quotaId: z.string().default('') })).default([]),
});

const errorSchema = z.object({
  message: z.string().default(''),
  status: z.string().default(''),
  details: z.array(detailSchema).default([]),
});

const bodySchema = z.object({ error: errorSchema });

type GoogleError = z.infer<typeof errorSchema>;

function whyRejected(httpStatus: number, { message, status, details }: GoogleError): AiFailure {
  const codes = [status, ...details.map(({ reason }) => reason)].join(' ');
  if (/FAILED_PRECONDITION|BILLING/.test(codes)) return 'region';
  if (httpStatus === 403) return 'keyForbidden';
  const blamesRequest = status === 'INVALID_ARGUMENT' && !/API.KEY/i.test(`${codes} ${message}`);
  return blamesRequest ? 'badRequest' : 'keyInvalid';
}

/** Google sends a short retry delay even when waiting cannot help, so that is read last. */
function quotaError({ message, details }: GoogleError): AiError {
  if (/limit: 0\b/.test(message)) return new AiError('noQuota');
  const quotas = details.flatMap(({ violations }) => violations);
  if (quotas.some(({ quotaId }) => quotaId.includes('PerDay'))) return new AiError('dayQuota');
  const seconds = details.map(({ retryDelay }) => parseFloat(retryDelay)).find(Number.isFinite);
  return new AiError('minuteQuota', seconds && seconds * 1000);
}

/** What an error reply means. Google's own words are dropped, since they can quote the key. */
export function geminiRefusal(httpStatus: number, body: unknown): AiError {
  const error = bodySchema.safeParse(body).data?.error ?? errorSchema.parse({});
  if ([400, 401, 403].includes(httpStatus)) return new AiError(whyRejected(httpStatus, error));
  if (httpStatus === 404) return new AiError('modelRetired');
  if (httpStatus === 429) return quotaError(error);
  return new AiError(httpStatus >= 500 ? 'overloaded' : 'unexpectedStatus');
}

/** Refusals that hold for one model only, from the shortest-lived to the longest. */
const MODEL_FAILURES: AiFailure[] = [
  'minuteQuota',
  'overloaded',
  'dayQuota',
  'noQuota',
  'modelRetired',
];

export const concernsOneModel = ({ failure }: AiError): boolean => MODEL_FAILURES.includes(failure);

/** Of the refusals of several models, the one that will lift first. */
export const soonestToLift = (refusals: readonly AiError[]): AiError =>
  refusals.reduce((best, next) => {
    const order =
      MODEL_FAILURES.indexOf(next.failure) - MODEL_FAILURES.indexOf(best.failure) ||
      (next.retryAfterMs ?? Infinity) - (best.retryAfterMs ?? Infinity);
    return order < 0 ? next : best;
  });
