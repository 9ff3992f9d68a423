import type { Problem } from '@/lib/errors/app-error';
import { describeError } from '@/lib/errors/describe-error';

/** How SQLite says that a file is corrupt. */
const DAMAGED = /not a database|malformed/i;

/** Why a notebook would not open. */
export function describeOpenFailure(error: unknown): Problem {
  const { key, values } = describeError(error);
  if (key !== 'common.errors.unexpected') return { key, values };
  return {
    key: DAMAGED.test(String(values?.reason))
      ? 'backup.recovery.damaged'
      : 'backup.recovery.reason',
    values,
  };
}
