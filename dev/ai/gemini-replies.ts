/* Replies in the shapes that Google documents, for tests of the real client. */

/** None of the test keys, so the preview hands it to the real client. It opens nothing. */
export const MADE_UP_KEY = 'made-up.key_for-the-real-client';

export interface HttpReply {
  status: number;
  /** A string is sent as it is, anything else as JSON. */
  body: unknown;
}

export const candidate = (finishReason: string, parts?: object[]): HttpReply => ({
  status: 200,
  body: { candidates: [{ finishReason, ...(parts && { content: { role: 'model', parts } }) }] },
});

export const says = (reply: unknown): HttpReply =>
  candidate('STOP', [{ text: typeof reply === 'string' ? reply : JSON.stringify(reply) }]);

export const refuses = (
  code: number,
  status: string,
  message = 'Refused.',
  details?: object[],
): HttpReply => ({ status: code, body: { error: { code, message, status, details } } });

const detail = (type: string, fields: object) => ({
  '@type': `type.googleapis.com/google.rpc.${type}`,
  ...fields,
});

export const KEY_INVALID = refuses(400, 'INVALID_ARGUMENT', 'API key not valid.', [
  detail('ErrorInfo', { reason: 'API_KEY_INVALID' }),
]);

export const overQuota = (period: 'Minute' | 'Day', retryDelay = '29s', limit = 10): HttpReply =>
  refuses(429, 'RESOURCE_EXHAUSTED', `Quota exceeded for requests, limit: ${limit}`, [
    detail('QuotaFailure', {
      violations: [{ quotaId: `GenerateRequestsPer${period}PerProjectPerModel-FreeTier` }],
    }),
    detail('RetryInfo', { retryDelay }),
  ]);
